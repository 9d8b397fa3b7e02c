import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormTextField} from '../../components/form/FormTextField';
import {Footnote} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {cleanText, MAX_NOTE_LENGTH, omitEmptyErrors, validateText} from '../../domain/text';
import {useSession} from '../../session/SessionContext';

function validateNote({patientNote}) {
  return omitEmptyErrors({patientNote: validateText(patientNote, {maxLength: MAX_NOTE_LENGTH})});
}

/** Edits the private note of an application in the local store, so it works offline. */
export function PatientNoteScreen({navigation, route}) {
  const {t} = useTranslation();
  const {store} = useSession();
  const showToast = useToast();
  const {id} = route.params;
  const [initialValues] = useState(() => ({patientNote: store.getRecord('applications', id)?.patientNote ?? ''}));

  async function saveNote({patientNote}) {
    await store.saveRecord('applications', {id, patientNote: cleanText(patientNote) || null});
    showToast(t('patientNote.saved'));
    navigation.goBack();
  }

  return (
    <Form initialValues={initialValues} validate={validateNote} onSubmit={saveNote}>
      <Screen variant="form" title={t('patientNote.title')} footer={<SubmitButton label={t('common.save')} />}>
        <FormTextField name="patientNote" label={t('patientNote.label')} multiline autoFocus />
        <Footnote icon="lock-outline" message={t('patientNote.hint')} />
        <DiscardGuard />
      </Screen>
    </Form>
  );
}
