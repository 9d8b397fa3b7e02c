import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {changePassword, requestMagicLink, verifyEmail} from '../../api/accounts';
import {Button} from '../../components/Button';
import {EmailCodeField, PasswordField} from '../../components/form/credentialFields';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {ResendCodeButton} from '../../components/form/ResendCodeButton';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {validateEmailCode, validateNewPassword} from '../../domain/credentials';
import {omitEmptyErrors} from '../../domain/text';
import {useSession, useSessionManager} from '../../session/SessionContext';

/** `proof` is how the user proves ownership: `password`, `emailNotSent`, `emailCode` or `verified`. */
function validateChange(values, proof) {
  return omitEmptyErrors({
    currentPassword: proof === 'password' && !values.currentPassword && 'required',
    code: proof === 'emailCode' && validateEmailCode(values.code),
    password: proof !== 'emailNotSent' && validateNewPassword(values.password),
  });
}

/** The parameter `isEmailVerified` says that the user has just signed in by email. */
export function ChangePasswordScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const {client, user, replaceTokens} = useSession();
  const {publicClient, updateUser} = useSessionManager();
  const showToast = useToast();
  const defaultProof = user.hasPassword ? 'password' : 'emailNotSent';
  const [proof, setProof] = useState(route.params?.isEmailVerified ? 'verified' : defaultProof);

  function sendEmail() {
    return requestMagicLink(publicClient, {email: user.email, locale: i18n.language});
  }

  async function sendCode(values, {resetForm, setValues}) {
    await sendEmail();
    // `resetForm({values})` would make `values` the initial ones, which DiscardGuard does not protect.
    resetForm();
    await setValues({...values, code: ''}, false);
    setProof('emailCode');
  }

  async function savePassword({code, password, currentPassword}) {
    if (proof === 'emailCode') {
      await replaceTokens(await verifyEmail(publicClient, {email: user.email, code}));
      setProof('verified');
    }
    try {
      await changePassword(client, {password, currentPassword: proof === 'password' ? currentPassword : null});
    } catch (error) {
      if (error.code === 'verification_required') {
        setProof('emailNotSent');
      }
      throw error;
    }
    await updateUser({...user, hasPassword: true});
    showToast(t('profile.passwordSaved'));
    navigation.goBack();
  }

  const needsCode = proof === 'emailNotSent';
  return (
    <Form
      initialValues={{currentPassword: '', code: '', password: ''}}
      validate={(values) => validateChange(values, proof)}
      onSubmit={needsCode ? sendCode : savePassword}
    >
      <Screen
        variant="form"
        title={t(user.hasPassword ? 'profile.changePassword' : 'profile.createPassword')}
        footer={<SubmitButton label={t(needsCode ? 'auth.sendCode' : 'profile.savePassword')} />}
      >
        {proof === 'password' ? <PasswordField name="currentPassword" label={t('profile.currentPassword')} /> : null}
        {proof === 'emailCode' ? (
          <>
            <Notice tone="primary" icon="email-outline" message={t('profile.codeSent', {email: user.email})} />
            <EmailCodeField />
          </>
        ) : null}
        {needsCode ? (
          <Notice icon="shield-lock-outline" message={t('profile.confirmEmailFirst', {email: user.email})} />
        ) : (
          <>
            <PasswordField isNew label={t('profile.newPassword')} />
            <Footnote message={t('profile.otherDevicesNote')} />
          </>
        )}
        {proof === 'emailCode' ? <ResendCodeButton sendEmail={sendEmail} /> : null}
        {proof === 'password' ? (
          <Button label={t('profile.forgotCurrentPassword')} variant="text" onPress={() => setProof('emailNotSent')} />
        ) : null}
        <DiscardGuard />
      </Screen>
    </Form>
  );
}
