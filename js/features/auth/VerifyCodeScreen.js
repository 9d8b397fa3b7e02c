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
  const {request, sendEmail, verify} = useAuthFlow();
  const showToast = useToast();

  async function submit({code}) {
    const signupParameters = await verify({email: request.email, code});
    if (signupParameters) {
      navigation.replace('SignUp', signupParameters);
    }
  }

  async function resendEmail({resetForm, setStatus}) {
    try {
      await sendEmail(request);
      resetForm();
      showToast(t('auth.codeResent'));
    } catch (error) {
      setStatus(error);
    }
  }

  return (
    <Form
      initialValues={{code: ''}}
      validate={({code}) => omitEmptyErrors({code: validateEmailCode(code)})}
      onSubmit={submit}
    >
      {(form) => (
        <Screen title={t('auth.verifyTitle')} footer={<SubmitButton label={t('auth.confirm')} />}>
          <Notice tone="primary" icon="email-outline" message={t('auth.codeSent', {email: request.email})} />
          <EmailCodeField onSubmitEditing={form.submitForm} />
          <Button label={t('auth.resendCode')} variant="text" onPress={() => resendEmail(form)} />
        </Screen>
      )}
    </Form>
  );
}
