import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme/tokens';

const MIN_FIELD_WIDTH = 154;

/** Puts fields side by side, or one below the other on a narrow screen or with large text. */
export function FieldRow({children}) {
  const {fontScale} = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap},
  cell: {flexGrow: 1, flexShrink: 1},
});
