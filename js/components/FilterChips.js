import {ScrollView, StyleSheet} from 'react-native';
import {spacing} from '../theme/tokens';
import {Chip} from './Chip';

/** One choice among `options`, which are `{value, label}`. The row scrolls to the edges of a padded screen. */
export function FilterChips({label, options, value, isMono, onChange}) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isMono={isMono}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, marginHorizontal: -spacing.screen},
  content: {paddingHorizontal: spacing.screen, gap: spacing.small},
});
