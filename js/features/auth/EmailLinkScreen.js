import {useTranslation} from 'react-i18next';
import {EmailField} from '../../components/form/credentialFields';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {validateEmail} from '../../domain/credentials';
import {omitEmptyErrors} from '../../domain/text';
import {useAuthFlow} from './AuthFlowContext';

/** Asks for the email of a sign-in without a password, or of a forgotten password. */
export function EmailLinkScreen({navigation, route}) {
  const {t} = useTranslation();
  const {sendEmail} = useAuthFlow();
  const {purpose, email: initialEmail = ''} = route.params;

  async function handleSubmit({email}) {
    await sendEmail({email, purpose});
    navigation.navigate('VerifyCode');
  }

  return (
    <Form
      initialValues={{email: initialEmail}}
      validate={({email}) => omitEmptyErrors({email: validateEmail(email)})}
      onSubmit={handleSubmit}
    >
      {({submitForm}) => (
        <Screen title={t(`auth.emailLink.${purpose}.title`)} footer={<SubmitButton label={t('auth.sendCode')} />}>
          <Text color="secondaryText">{t(`auth.emailLink.${purpose}.message`)}</Text>
          <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
