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
  const isTab = variant === 'tab';
  return (
    <Row gap={isTab ? 'tiny' : 'small'} style={[styles.header, isTab ? styles.tab : styles.stack]}>
      {isTab ? null : (
        <IconButton
          icon={variant === 'form' ? 'close' : 'arrow-left'}
          label={t(variant === 'form' ? 'common.close' : 'common.back')}
          color="text"
          onPress={navigation.goBack}
        />
      )}
      <Text
        role="heading"
        variant={isTab ? 'screenTitle' : 'headerTitle'}
        maxFontSizeMultiplier={1.4}
        numberOfLines={isTab ? 1 : undefined}
        adjustsFontSizeToFit={isTab}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: 60, paddingVertical: spacing.small},
  tab: {paddingHorizontal: spacing.screen},
  stack: {paddingHorizontal: spacing.small},
  title: {flex: 1},
});
