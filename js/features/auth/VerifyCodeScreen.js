import {useTranslation} from 'react-i18next';
import {EmailCodeField} from '../../components/form/credentialFields';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {ResendCodeButton} from '../../components/form/ResendCodeButton';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {validateEmailCode} from '../../domain/credentials';
import {omitEmptyErrors} from '../../domain/text';
import {useAuthFlow} from './AuthFlowContext';

export function VerifyCodeScreen({navigation}) {
  const {t} = useTranslation();
  const {request, sendEmail, verifyCredentials} = useAuthFlow();

  async function handleSubmit({code}) {
    const signupParameters = await verifyCredentials({email: request.email, code});
    if (signupParameters) {
      navigation.replace('SignUp', signupParameters);
    }
  }

  return (
    <Form
      initialValues={{code: ''}}
      validate={({code}) => omitEmptyErrors({code: validateEmailCode(code)})}
      onSubmit={handleSubmit}
    >
      {({submitForm}) => (
        <Screen title={t('auth.verifyTitle')} footer={<SubmitButton label={t('auth.confirm')} />}>
          <Notice tone="primary" icon="email-outline" message={t('auth.codeSent', {email: request.email})} />
          <EmailCodeField onSubmitEditing={submitForm} />
          <ResendCodeButton sendEmail={() => sendEmail(request)} />
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
