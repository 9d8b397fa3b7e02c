import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Card} from '../../components/Card';
import {Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {lightColors} from '../../theme/colors';
import {radius, spacing} from '../../theme/tokens';
import {createStylesHook} from '../../theme/useTheme';

const CODE_LIFETIME_SECONDS = 15 * 60;

export function CodeCard({code, remainingSeconds}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useWindowDimensions();
  const characters = [...code];
  const remainingPercent = Math.min(remainingSeconds / CODE_LIFETIME_SECONDS, 1) * 100;
  return (
    <Card style={styles.card}>
      {/* Scanners expect dark modules on a light background, also in the dark theme. */}
      <View accessible role="img" aria-label={t('appointmentCode.qrLabel')} style={styles.qrCode}>
        <QRCode
          value={`semblante://code/${code}`}
          size={Math.min(200, height / 4.5)}
          color={lightColors.text}
          backgroundColor={lightColors.surface}
        />
      </View>
      <Row
        accessible
        role="img"
        aria-label={t('appointmentCode.spelled', {characters: characters.join(', ')})}
        testID="appointment-code"
        gap="tiny"
        style={styles.characters}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.character}>
            <Text variant="screenTitle" isMono maxFontSizeMultiplier={1.3}>
              {character}
            </Text>
          </View>
        ))}
      </Row>
      <View style={styles.track}>
        <View style={[styles.progress, {width: `${remainingPercent}%`}]} />
      </View>
      <Text role="timer" variant="bodyStrong" isCentered style={styles.countdown}>
        {t('appointmentCode.remaining', {minutes: Math.floor(remainingSeconds / 60), seconds: remainingSeconds % 60})}
      </Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {borderColor: colors.accent},
  qrCode: {alignSelf: 'center', padding: spacing.gap, borderRadius: radius.field, backgroundColor: lightColors.surface},
  characters: {justifyContent: 'center'},
  character: {
    flex: 1,
    maxWidth: 48,
    paddingVertical: spacing.small,
    borderRadius: radius.field,
    alignItems: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  track: {height: 6, borderRadius: radius.pill, backgroundColor: colors.primaryContainer},
  progress: {height: 6, borderRadius: radius.pill, backgroundColor: colors.accent},
  countdown: {fontVariant: ['tabular-nums']},
}));
