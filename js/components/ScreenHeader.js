import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {IconButton} from './IconButton';
import {Row} from './layout';
import {Text} from './Text';

/** `variant` is `tab` for a large title, `stack` for a back arrow, or `form` for a close button. */
export function ScreenHeader({title, variant, actions}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  // With large text, the actions of a tab wrap onto a second line.
  if (variant === 'tab') {
    return (
      <Row isWrapping gap="tiny" style={[styles.header, styles.tab]}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        <Row gap="tiny" style={styles.tabActions}>
          {actions}
        </Row>
      </Row>
    );
  }
  return (
    <Row gap="small" style={[styles.header, styles.stack]}>
      <IconButton
        icon={variant === 'form' ? 'close' : 'arrow-left'}
        label={t(variant === 'form' ? 'common.close' : 'common.back')}
        color="text"
        onPress={navigation.goBack}
      />
      <Text role="heading" variant="headerTitle" maxFontSizeMultiplier={1.4} style={styles.stackTitle}>
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingVertical: spacing.small},
  tab: {paddingHorizontal: spacing.screen, justifyContent: 'space-between', alignContent: 'center'},
  tabActions: {maxWidth: '100%'},
  stack: {paddingHorizontal: spacing.small},
  stackTitle: {flex: 1},
});
