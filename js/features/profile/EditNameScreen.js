import {useTranslation} from 'react-i18next';
import {updateProfile} from '../../api/accounts';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormTextField} from '../../components/form/FormTextField';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {cleanText, omitEmptyErrors, validateText} from '../../domain/text';
import {useSession, useSessionManager} from '../../session/SessionContext';

function validateName({displayName}) {
  return omitEmptyErrors({displayName: validateText(displayName, {isRequired: true})});
}

export function EditNameScreen({navigation}) {
  const {t} = useTranslation();
  const {client, user} = useSession();
  const {updateUser} = useSessionManager();
  const showToast = useToast();

  async function saveName({displayName}) {
    await updateUser(await updateProfile(client, {displayName: cleanText(displayName)}));
    showToast(t('profile.nameSaved'));
    navigation.goBack();
  }

  return (
    <Form initialValues={{displayName: user.displayName}} validate={validateName} onSubmit={saveName}>
      <Screen variant="form" title={t('profile.name')} footer={<SubmitButton label={t('common.save')} />}>
        <FormTextField name="displayName" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
        <DiscardGuard />
      </Screen>
    </Form>
  );
}
