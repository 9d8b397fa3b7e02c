import {StyleSheet, View} from 'react-native';
import {radius, sizes} from '../../theme/tokens';

/** The style of the circle in a column. It shrinks with the column on a narrow screen. */
export const DAY_CIRCLE_STYLE = {
  width: '86%',
  maxWidth: sizes.touchTarget,
  maxHeight: sizes.touchTarget,
  aspectRatio: 1,
  borderRadius: radius.pill,
  alignItems: 'center',
  justifyContent: 'center',
};

/** A row of seven columns. It is slightly wider than its parent, so that the outer circles align with the content. */
export function DayRow({style, ...props}) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignSelf: 'center', width: '102%'},
});
