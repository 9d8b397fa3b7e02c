import {View} from 'react-native';
import {Chip, ChipGroup} from '../../components/Chip';
import {FieldError} from '../../components/form/TextField';
import {useFormField} from '../../components/form/useFormField';
import {SectionTitle} from '../../components/Section';

/** Binds `options`, which are Chip props with a `value`, to the Formik field `name`: an array when `isMultiple`. */
export function ChipsField({name, label, options, isMultiple = false, Group = ChipGroup, Option = Chip}) {
  const {ref, value: selection, error, setValue} = useFormField(name);
  const isSelected = (value) => (isMultiple ? selection.includes(value) : selection === value);

  function toggleValue(value) {
    setValue(isSelected(value) ? selection.filter((selectedValue) => selectedValue !== value) : [...selection, value]);
  }

  return (
    <View ref={ref} collapsable={false}>
      <SectionTitle>{label}</SectionTitle>
      <Group role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
        {options.map(({value, ...chipProps}) => (
          <Option
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isSelected(value)}
            onPress={() => (isMultiple ? toggleValue(value) : setValue(value))}
            {...chipProps}
          />
        ))}
      </Group>
      <FieldError message={error} />
    </View>
  );
}
