import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {useToast} from '../Toast';

/** Calls `sendEmail`, and then clears the field `code` of the enclosing Form. A rejection becomes the form's status. */
export function ResendCodeButton({sendEmail}) {
  const {t} = useTranslation();
  const {setFormikState, setStatus} = useFormikContext();
  const showToast = useToast();
  const [isSending, setIsSending] = useState(false);

  // Each email invalidates the previous code, so a second press must not send another.
  async function resendEmail() {
    setIsSending(true);
    setStatus(undefined);
    try {
      await sendEmail();
      // Unlike `resetForm`, this keeps what the user has typed in another field during the request.
      setFormikState((state) => ({...state, values: {...state.values, code: ''}, touched: {}, submitCount: 0}));
      showToast(t('auth.codeResent'));
    } catch (error) {
      setStatus(error);
    }
    setIsSending(false);
  }

  return <Button label={t('auth.resendCode')} variant="text" isLoading={isSending} onPress={resendEmail} />;
}
