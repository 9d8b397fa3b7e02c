import {useTranslation} from 'react-i18next';
import {signIn} from '../../api/accounts';
import {Button} from '../../components/Button';
import {EmailField, PasswordField} from '../../components/form/credentialFields';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {Screen} from '../../components/Screen';
import {normalizeEmail, validateEmail} from '../../domain/credentials';
import {omitEmptyErrors} from '../../domain/text';
import {useSessionManager} from '../../session/SessionContext';

function validateSignIn({email, password}) {
  return omitEmptyErrors({email: validateEmail(email), password: !password && 'required'});
}

export function SignInScreen({navigation}) {
  const {t} = useTranslation();
  const {publicClient, startSession} = useSessionManager();

  async function handleSubmit({email, password}) {
    await startSession(await signIn(publicClient, {email: normalizeEmail(email), password}));
  }

  return (
    <Form initialValues={{email: '', password: ''}} validate={validateSignIn} onSubmit={handleSubmit}>
      {({values: {email}, submitForm}) => (
        <Screen title={t('auth.signIn')} footer={<SubmitButton label={t('auth.signIn')} />}>
          <EmailField />
          <PasswordField enterKeyHint="go" onSubmitEditing={submitForm} />
          <Button
            label={t('auth.signInWithLink')}
            icon="email-outline"
            variant="outlined"
            onPress={() => navigation.navigate('EmailLink', {purpose: 'signIn', email})}
          />
          <Button
            label={t('auth.forgotPassword')}
            variant="text"
            onPress={() => navigation.navigate('EmailLink', {purpose: 'resetPassword', email})}
          />
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
