import {View} from 'react-native';
import {createStylesHook, useTheme} from '../../theme/useTheme';

export function ShadingSwatch({level}) {
  const {colors} = useTheme();
  const styles = useStyles();
  return <View style={[styles.swatch, level === 0 && styles.outlined, {backgroundColor: colors.shading[level]}]} />;
}

const useStyles = createStylesHook((colors) => ({
  swatch: {width: 14, height: 14, borderRadius: 5},
  outlined: {borderWidth: 1, borderColor: colors.fieldOutline},
}));
