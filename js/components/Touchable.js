import {Pressable, StyleSheet} from 'react-native';

/** A pressable area with the app's pressed and disabled appearance. */
export function Touchable({role = 'button', disabled = false, style, ...props}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
