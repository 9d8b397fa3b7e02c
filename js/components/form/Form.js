import {Formik, useFormikContext} from 'formik';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {useFormatter} from '../useFormatter';

/** Formik, with a rejection of `onSubmit` kept as the form's status. The typed values stay. */
export function Form({onSubmit, ...props}) {
  async function handleSubmit(values, helpers) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(values, helpers);
    } catch (error) {
      helpers.setStatus(error);
    }
  }

  return <Formik onSubmit={handleSubmit} {...props} />;
}

/** Submits the enclosing Form, and shows the error of its last submit. */
export function SubmitButton(props) {
  const {status: error, isSubmitting, submitForm} = useFormikContext();
  const {formatError} = useFormatter();
  return (
    <>
      <Notice tone="error" message={error && formatError(error)} />
      <Button isLoading={isSubmitting} onPress={submitForm} {...props} />
    </>
  );
}
