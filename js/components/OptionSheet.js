import {View} from 'react-native';
import {CheckRow} from './CheckRow';
import {Sheet} from './Sheet';

/** One choice among `options`, which are `{value, label, description?}`. Choosing closes the sheet. */
export function OptionSheet({title, options, value, onSelect, onDismiss}) {
  function selectOption(option) {
    onDismiss();
    onSelect(option.value);
  }

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <CheckRow
            key={option.label}
            role="radio"
            title={option.label}
            description={option.description}
            isChecked={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </View>
    </Sheet>
  );
}
