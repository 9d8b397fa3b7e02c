import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {ApplicationFields} from '../../components/application/ApplicationFields';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Form, SubmitButton} from '../../components/form/Form';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {useFormatter} from '../../components/useFormatter';
import {buildApplicationContent, createFormValues, validateApplication} from '../../domain/applicationForm';
import {createSelfEnteredFields} from '../../domain/applications';
import {getToday} from '../../domain/calendarDates';
import {useSession} from '../../session/SessionContext';
import {sizes, spacing} from '../../theme/tokens';
import {NewApplicationFields} from './NewApplicationFields';

/** Adds applications or, with the parameter `id`, edits one. */
export function ApplicationFormScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const {language} = i18n;
  const {formatApplicationDate, formatError, formatProductName} = useFormatter();
  const {store} = useSession();
  const showToast = useToast();
  const editedId = route.params?.id;
  // `history` is a snapshot, so that a save or a sync does not move the suggestions of the open form.
  const [{draft, history, isFollowUp}, setEntry] = useState(() => ({
    draft: store.getRecord('applications', editedId) ?? {id: createUuid(), date: getToday()},
    history: store.listHistory(),
  }));
  const isAddingAnotherRef = useRef(false);

  async function saveApplication(values) {
    const content = buildApplicationContent(values, language);
    const isAddingAnother = isAddingAnotherRef.current;
    // When another device has deleted the edited application, what was typed is saved as a new one.
    const isStored = Boolean(store.getRecord('applications', draft.id));
    const identity = isStored ? {id: draft.id} : {id: createUuid(), ...createSelfEnteredFields()};
    await store.saveRecord('applications', {...content, ...identity});

    if (isAddingAnother) {
      const {date, datePrecision, professional} = content;
      showToast(
        t('application.savedProduct', {productName: formatProductName(content), date: formatApplicationDate(content)}),
      );
      setEntry({
        draft: {id: createUuid(), date, datePrecision, professional},
        history: store.listHistory(),
        isFollowUp: true,
      });
    } else {
      showToast(t('application.saved'));
      navigation.goBack();
    }
  }

  function renderAddFooter({status: error, dirty, isSubmitting, submitForm}) {
    function startSubmit(isAddingAnother) {
      isAddingAnotherRef.current = isAddingAnother;
      submitForm();
    }

    // After one "add another" too many, the main button closes the form instead of reporting its empty fields.
    const isUnused = isFollowUp && !dirty;
    return (
      <>
        <Notice tone="error" message={error && formatError(error)} />
        <Row gap="small" isWrapping>
          <Button
            label={t('application.addAnother')}
            aria-label={t('application.saveAndAddAnother')}
            icon="plus"
            variant="outlined"
            isCompact
            disabled={isSubmitting || isUnused}
            onPress={() => startSubmit(true)}
            style={styles.addAnotherButton}
          />
          <Button
            label={t(isUnused ? 'common.done' : 'application.save')}
            isLoading={isSubmitting}
            onPress={isUnused ? navigation.goBack : () => startSubmit(false)}
            style={styles.saveButton}
          />
        </Row>
      </>
    );
  }

  return (
    <Form
      key={draft.id}
      initialValues={createFormValues(draft, language)}
      validate={(values) => validateApplication(values, {today: getToday(), language})}
      onSubmit={saveApplication}
    >
      {(form) => (
        <Screen
          variant="form"
          title={t(editedId ? 'application.editTitle' : 'application.addTitle')}
          footer={editedId ? <SubmitButton label={t('application.save')} /> : renderAddFooter(form)}
        >
          {editedId ? <ApplicationFields /> : <NewApplicationFields history={history} isDateKept={isFollowUp} />}
          <DiscardGuard />
        </Screen>
      )}
    </Form>
  );
}

const styles = StyleSheet.create({
  addAnotherButton: {minHeight: sizes.button},
  saveButton: {flexGrow: 1, paddingHorizontal: spacing.gap},
});
