import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useStore} from 'zustand';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FaceIllustration} from '../../components/face/FaceIllustration';
import {Icon} from '../../components/Icon';
import {Column, Fill, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useDeepLink} from '../../services/DeepLinkContext';
import {useSessionManager} from '../../session/SessionContext';
import {spacing} from '../../theme/tokens';

const BENEFIT_ICONS = {
  history: 'timeline-text-outline',
  privacy: 'shield-lock-outline',
  noAdvice: 'information-outline',
};
// Below this window height, the full-size layout pushes the disclaimer under the buttons.
const MIN_FULL_SIZE_WINDOW_HEIGHT = 720;
const ILLUSTRATION_LEVELS = {forehead: 1, glabella: 3, lips_upper: 2, lips_lower: 2, cheek_left: 1, cheek_right: 1};

export function WelcomeScreen({navigation}) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const isCompact = height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  const textVariant = isCompact ? 'caption' : 'body';
  const endReason = useStore(useSessionManager().state, (state) => state.endReason);
  // This screen stays mounted below all the other signed-out screens.
  useDeepLink('signIn', (token) => navigation.push('VerifyLink', {token}));

  const footer = (
    <>
      <Notice tone="warning" message={endReason && t(`auth.endReasons.${endReason}`)} />
      <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
      <Button label={t('auth.haveAccount')} variant="text" onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="small" style={[styles.hero, !isCompact && styles.fullSizeHero]}>
        <FaceIllustration size={isCompact ? height / 5 : Math.min(220, height / 4)} levels={ILLUSTRATION_LEVELS} />
        <Text role="heading" variant="screenTitle">
          Semblante
        </Text>
        <Text variant={textVariant} color="secondaryText" isCentered>
          {t('auth.tagline')}
        </Text>
      </Column>
      <Card>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <Row key={name} style={styles.benefit}>
            <Icon name={icon} />
            <Fill>
              <Text variant={textVariant}>{t(`auth.benefits.${name}`)}</Text>
            </Fill>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  fullSizeHero: {paddingVertical: spacing.gap, gap: spacing.gap},
  benefit: {alignItems: 'flex-start'},
});
