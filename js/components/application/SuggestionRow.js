import {FilterChips} from '../FilterChips';
import {Column} from '../layout';
import {Text} from '../Text';

/** Captioned FilterChips. It renders nothing without `options`. */
export function SuggestionRow({label, options, ...props}) {
  if (options.length === 0) {
    return null;
  }
  return (
    <Column gap="tiny">
      <Text aria-hidden variant="caption" color="secondaryText">
        {label}
      </Text>
      <FilterChips label={label} options={options} {...props} />
    </Column>
  );
}
