import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {CheckRow} from '../../components/CheckRow';
import {Chip, ChipGroup} from '../../components/Chip';
import {EmailField, PasswordField} from '../../components/form/credentialFields';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormTextField} from '../../components/form/FormTextField';
import {FieldError} from '../../components/form/TextField';
import {useFormField} from '../../components/form/useFormField';
import {Footnote, Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {validateEmail, validateNewPassword} from '../../domain/credentials';
import {omitEmptyErrors, validateText} from '../../domain/text';
import {useAuthFlow} from './AuthFlowContext';

const ROLES = ['patient', 'clinic'];
const EMPTY_VALUES = {
  role: 'patient',
  displayName: '',
  clinicName: '',
  registryNumber: '',
  email: '',
  password: '',
  hasConsent: false,
};

function validateSignUp(values, isEmailVerified) {
  const isClinic = values.role === 'clinic';
  return omitEmptyErrors({
    displayName: validateText(values.displayName, {isRequired: true}),
    clinicName: isClinic && validateText(values.clinicName, {isRequired: true}),
    registryNumber: isClinic && validateText(values.registryNumber, {isRequired: true}),
    email: !isEmailVerified && validateEmail(values.email),
    password: (values.password || !isEmailVerified) && validateNewPassword(values.password),
    hasConsent: !values.hasConsent && 'consentRequired',
  });
}

function ConsentField({role}) {
  const {t} = useTranslation();
  const {ref, value, error, setValue} = useFormField('hasConsent');
  return (
    <View ref={ref} collapsable={false}>
      <CheckRow title={t(`auth.consent.${role}`)} isChecked={value} onPress={() => setValue(!value)} />
      <FieldError message={error} />
    </View>
  );
}

/** With the parameters `signupToken` and `email`, the email is already verified and the password is optional. */
export function SignUpScreen({navigation, route}) {
  const {t} = useTranslation();
  const {request, sendEmail, createAccount} = useAuthFlow();
  const {signupToken, email: verifiedEmail} = route.params ?? {};
  const isEmailVerified = Boolean(signupToken);
  const earlierValues = isEmailVerified && request?.email === verifiedEmail ? request.signupValues : undefined;

  async function requestCode(email, signupValues) {
    await sendEmail({email, purpose: 'signUp', signupValues});
    navigation.navigate('VerifyCode');
  }

  async function completeSignUp(values) {
    try {
      await createAccount(signupToken, values);
    } catch (error) {
      if (error.code !== 'invalid_email_code') {
        throw error;
      }
      // `signupToken` expired while the form was open. A new code completes the sign-up with the same values.
      await requestCode(verifiedEmail, values);
    }
  }

  return (
    <Form
      initialValues={earlierValues ?? EMPTY_VALUES}
      validate={(values) => validateSignUp(values, isEmailVerified)}
      onSubmit={(values) => (isEmailVerified ? completeSignUp(values) : requestCode(values.email, values))}
    >
      {({values, setValues}) => (
        <Screen
          title={t(isEmailVerified ? 'auth.completeTitle' : 'auth.createAccount')}
          footer={<SubmitButton label={t(isEmailVerified ? 'auth.createAccount' : 'auth.continue')} />}
        >
          <Notice tone="primary" message={isEmailVerified && t('auth.completeMessage', {email: verifiedEmail})} />
          <ChipGroup role="radiogroup" aria-label={t('auth.accountKind')}>
            {ROLES.map((role) => (
              <Chip
                key={role}
                role="radio"
                label={t(`auth.roles.${role}`)}
                isSelected={values.role === role}
                onPress={() => role !== values.role && setValues({...values, role, hasConsent: false})}
              />
            ))}
          </ChipGroup>
          <FormTextField name="displayName" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
          {values.role === 'clinic' ? (
            <>
              <FormTextField name="clinicName" label={t('auth.clinicName')} autoCapitalize="words" />
              <FormTextField
                name="registryNumber"
                label={t('auth.registryNumber')}
                hint={t('auth.clinicHint')}
                autoCorrect={false}
              />
            </>
          ) : null}
          {isEmailVerified ? null : <EmailField />}
          <PasswordField isNew label={t(isEmailVerified ? 'auth.optionalPassword' : 'auth.password')} />
          <ConsentField role={values.role} />
          <Button
            label={t('privacy.readNotice')}
            icon="shield-lock-outline"
            variant="text"
            onPress={() => navigation.navigate('PrivacyNotice')}
          />
          <Footnote message={t('auth.benefits.noAdvice')} />
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
