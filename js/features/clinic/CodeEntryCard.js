import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, TextInput} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {useDeepLink} from '../../services/DeepLinkContext';
import {fontFamilies, radius, spacing} from '../../theme/tokens';
import {createStylesHook, useTheme} from '../../theme/useTheme';
import {RedemptionNotices} from './RedemptionNotices';
import {useCodeRedemption} from './useCodeRedemption';

/** Starts a visit with a typed code. A link only fills the field, because any page or message can open a link. */
export function CodeEntryCard() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const redemption = useCodeRedemption({
    onRedeemed(visitId) {
      setText('');
      Keyboard.dismiss();
      navigation.navigate('ClinicVisit', {visitId});
    },
    onCodeEnded: () => setText(''),
  });

  function changeText(newText) {
    setText(newText);
    redemption.setErrorMessage(null);
  }

  useDeepLink('appointmentCode', (code) => {
    changeText(code.toUpperCase());
    navigation.navigate('Tabs', {screen: 'Reception'}, {pop: true});
  });

  return (
    <Card style={styles.card}>
      <Column gap="tiny">
        <Text variant="cardTitle">{t('clinic.code.label')}</Text>
        <Text variant="caption" color="secondaryText">
          {t('clinic.code.hint')}
        </Text>
      </Column>
      <TextInput
        aria-label={t('clinic.code.label')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => redemption.submitCode(text)}
        placeholder="······"
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.primary}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType={Platform.select({ios: 'ascii-capable', default: 'default'})}
        enterKeyHint="go"
        maxFontSizeMultiplier={1.3}
        style={styles.input}
      />
      <RedemptionNotices redemption={redemption} />
      <Row gap="small" isWrapping>
        <Button
          label={t('clinic.code.scan')}
          icon="qrcode-scan"
          variant="outlined"
          disabled={redemption.isBlocked}
          onPress={() => navigation.navigate('ScanAppointmentCode')}
          style={styles.button}
        />
        <Button
          label={t('clinic.code.submit')}
          isLoading={redemption.isRedeeming}
          disabled={redemption.isBlocked}
          onPress={() => redemption.submitCode(text)}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {borderColor: colors.accent},
  input: {
    minHeight: 64,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.surfaceMuted,
    color: colors.text,
    outlineColor: colors.primary,
    fontFamily: fontFamilies.mono,
    fontSize: 30,
    letterSpacing: 8,
    textAlign: 'center',
  },
  button: {flexGrow: 1},
}));
