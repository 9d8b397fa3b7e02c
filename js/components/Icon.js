import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons';
import {useTheme} from '../theme/useTheme';

/** A decorative icon. `color` is a color token's name or a color value. */
export function Icon({name, size = 22, color = 'primary'}) {
  const {colors} = useTheme();
  return <MaterialDesignIcons name={name} size={size} color={colors[color] ?? color} aria-hidden />;
}
