import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/tokens';

export const WEEK_DAY_COUNT = 7;

/** A row of seven columns. It extends into the screen's padding as far as each needs to be a full touch target. */
export function DayRow({style, ...props}) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignSelf: 'center', width: '102%', minWidth: WEEK_DAY_COUNT * sizes.touchTarget},
});
