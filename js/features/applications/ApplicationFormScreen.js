import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {ApplicationFields} from '../../components/application/ApplicationFields';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {buildApplicationContent, createFormValues, validateApplication} from '../../domain/applicationForm';
import {createSelfEnteredFields} from '../../domain/applications';
import {getToday} from '../../domain/calendarDates';
import {useSession} from '../../session/SessionContext';

/** Adds an application or, with the parameter `id`, edits one. */
export function ApplicationFormScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const {store} = useSession();
  const showToast = useToast();
  const editedId = route.params?.id;
  const [draft, setDraft] = useState(
    () => store.getRecord('applications', editedId) ?? {id: createUuid(), date: getToday()},
  );
  const isAddingAnotherRef = useRef(false);

  async function handleSubmit(values) {
    const content = buildApplicationContent(values, language);
    const isAddingAnother = isAddingAnotherRef.current;
    // When another device has deleted the edited application, what was typed is saved as a new one.
    const isStored = Boolean(store.getRecord('applications', draft.id));
    const identity = isStored ? {id: draft.id} : {id: createUuid(), ...createSelfEnteredFields()};
    await store.saveRecord('applications', {...content, ...identity});

    showToast(t(isAddingAnother ? 'application.savedAddNext' : 'application.saved'));
    if (isAddingAnother) {
      const {date, datePrecision, professional} = content;
      setDraft({id: createUuid(), date, datePrecision, professional});
    } else {
      navigation.goBack();
    }
  }

  function startSubmit(submitForm, isAddingAnother) {
    isAddingAnotherRef.current = isAddingAnother;
    submitForm();
  }

  return (
    <Form
      key={draft.id}
      initialValues={createFormValues(draft, language)}
      validate={(values) => validateApplication(values, {today: getToday(), language})}
      onSubmit={handleSubmit}
    >
      {({submitForm, isSubmitting}) => (
        <Screen
          variant="form"
          title={t(editedId ? 'application.editTitle' : 'application.addTitle')}
          footer={<SubmitButton label={t('application.save')} onPress={() => startSubmit(submitForm, false)} />}
        >
          <ApplicationFields />
          {editedId ? null : (
            <Button
              label={t('application.saveAndAddAnother')}
              icon="plus"
              variant="outlined"
              disabled={isSubmitting}
              onPress={() => startSubmit(submitForm, true)}
            />
          )}
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}
