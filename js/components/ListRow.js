import {StyleSheet, View} from 'react-native';
import {sizes, spacing} from '../theme/tokens';
import {Icon} from './Icon';
import {Fill} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

/** A row of a ListCard or a Sheet. With `onPress` it is a button, and shows a chevron unless it has `trailing`. */
export function ListRow({icon, leading, title, description, trailing, isDestructive = false, onPress, ...props}) {
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  const chevron = onPress ? <Icon name="chevron-right" color="secondaryText" /> : null;
  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row} {...props}>
      {icon && !isLargeText ? <Icon name={icon} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <Fill>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </Fill>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    paddingVertical: spacing.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
});
