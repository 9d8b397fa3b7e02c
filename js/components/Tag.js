import {StyleSheet, View} from 'react-native';
import {radius, spacing} from '../theme/tokens';
import {useTheme} from '../theme/useTheme';
import {Icon} from './Icon';
import {Text} from './Text';
import {TONES} from './tones';

/** A small static label. `tone` is a key of TONES. */
export function Tag({label, icon, tone = 'neutral', isMono = false}) {
  const {colors} = useTheme();
  const {color, background} = TONES[tone];
  return (
    <View style={[styles.tag, {backgroundColor: colors[background]}]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <Text variant="tag" color={color} isMono={isMono} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
  },
  label: {flexShrink: 1},
});
