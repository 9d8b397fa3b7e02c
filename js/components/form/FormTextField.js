import {TextField} from './TextField';
import {useFormField} from './useFormField';

/** A TextField bound to the Formik field `name`. */
export function FormTextField({name, ...props}) {
  const {ref, value, error, setValue, setTouched} = useFormField(name);
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={() => setTouched(true)}
      {...props}
    />
  );
}
