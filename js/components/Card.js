import {Children, Fragment} from 'react';
import {View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {createStylesHook} from '../theme/useTheme';
import {Touchable} from './Touchable';

/** A rounded, outlined surface. With `onPress` it is a button. */
export function Card({onPress, isHighlighted = false, style, ...props}) {
  const styles = useStyles();
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? <Touchable onPress={onPress} style={cardStyle} {...props} /> : <View style={cardStyle} {...props} />;
}

/** A card whose children are rows with dividers between them. */
export function ListCard({children}) {
  const styles = useStyles();
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 ? <Divider /> : null}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    padding: spacing.card,
    gap: spacing.gap,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.surface,
  },
  highlighted: {borderColor: colors.accent, backgroundColor: colors.primaryContainer},
  list: {paddingVertical: spacing.tiny, gap: 0},
  divider: {height: 1, backgroundColor: colors.cardOutline},
}));
