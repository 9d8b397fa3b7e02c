import {StyleSheet, View} from 'react-native';
import {spacing} from '../theme/tokens';

/** Lays out its children side by side. `gap` names a spacing token. */
export function Row({gap = 'gap', isWrapping = false, style, ...props}) {
  return <View style={[styles.row, {gap: spacing[gap]}, isWrapping && styles.wrapping, style]} {...props} />;
}

/** Lays out its children from top to bottom. `gap` names a spacing token. */
export function Column({gap = 'gap', style, ...props}) {
  return <View style={[{gap: spacing[gap]}, style]} {...props} />;
}

/** Takes the remaining space of its Row or Column. */
export function Fill({style, ...props}) {
  return <View style={[styles.fill, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap'},
  fill: {flex: 1},
});
