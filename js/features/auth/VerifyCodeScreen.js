import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmailCodeField} from '../../components/form/credentialFields';
import {Form, SubmitButton} from '../../components/form/Form';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {validateEmailCode} from '../../domain/credentials';
import {omitEmptyErrors} from '../../domain/text';
import {useAuthFlow} from './AuthFlowContext';

export function VerifyCodeScreen({navigation}) {
  const {t} = useTranslation();
  const {request, sendEmail, verifyCredentials} = useAuthFlow();
  const showToast = useToast();
  const [isResending, setIsResending] = useState(false);

  async function handleSubmit({code}) {
    const signupParameters = await verifyCredentials({email: request.email, code});
    if (signupParameters) {
      navigation.replace('SignUp', signupParameters);
    }
  }

  // Each email invalidates the previous code, so a second press must not send another.
  async function resendEmail({resetForm, setStatus}) {
    setIsResending(true);
    try {
      await sendEmail(request);
      resetForm();
      showToast(t('auth.codeResent'));
    } catch (error) {
      setStatus(error);
    }
    setIsResending(false);
  }

  return (
    <Form
      initialValues={{code: ''}}
      validate={({code}) => omitEmptyErrors({code: validateEmailCode(code)})}
      onSubmit={handleSubmit}
    >
      {(form) => (
        <Screen title={t('auth.verifyTitle')} footer={<SubmitButton label={t('auth.confirm')} />}>
          <Notice tone="primary" icon="email-outline" message={t('auth.codeSent', {email: request.email})} />
          <EmailCodeField onSubmitEditing={form.submitForm} />
          <Button
            label={t('auth.resendCode')}
            variant="text"
            isLoading={isResending}
            onPress={() => resendEmail(form)}
          />
        </Screen>
      )}
    </Form>
  );
}
