import {useTranslation} from 'react-i18next';
import {updateVisitReference} from '../../api/clinic';
import {Form, SubmitButton} from '../../components/form/Form';
import {FormTextField} from '../../components/form/FormTextField';
import {Sheet} from '../../components/Sheet';
import {cleanText, omitEmptyErrors, validateText} from '../../domain/text';
import {useClinicAction} from './queries';

/** Edits the clinic's own reference of `visit`, such as a chart number. */
export function ReferenceSheet({visit, onDismiss}) {
  const {t} = useTranslation();
  const saveReference = useClinicAction(updateVisitReference);

  async function submitReference({reference}) {
    await saveReference(visit.id, cleanText(reference) || null);
    onDismiss();
  }

  return (
    <Sheet title={t('clinic.reference.title')} onDismiss={onDismiss}>
      <Form
        initialValues={{reference: visit.reference ?? ''}}
        validate={({reference}) => omitEmptyErrors({reference: validateText(reference)})}
        onSubmit={submitReference}
      >
        {({submitForm}) => (
          <>
            <FormTextField
              name="reference"
              label={t('clinic.reference.label')}
              hint={t('clinic.reference.hint')}
              autoCorrect={false}
              onSubmitEditing={submitForm}
            />
            <SubmitButton label={t('common.save')} />
          </>
        )}
      </Form>
    </Sheet>
  );
}
