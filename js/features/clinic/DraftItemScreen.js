import {useFormikContext} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {useFormatter} from '../../components/useFormatter';
import {createFormValues} from '../../domain/applicationForm';
import {getToday, toCalendarDate} from '../../domain/calendarDates';
import {listCheckedBodies, putDraftItem} from '../../domain/visitDraft';
import {useSession} from '../../session/SessionContext';
import {ItemFields, ItemForm} from './ItemForm';
import {useVisitText} from './useVisitText';

/** Passes every change of the enclosing Form to `onSave`. While that fails, it says so and guards the exit. */
function Autosave({onSave}) {
  const {t} = useTranslation();
  const {values, dirty, isSubmitting} = useFormikContext();
  const [hasFailed, setHasFailed] = useState(false);
  const hasChangedRef = useRef(false);
  const saveValues = useEffectEvent(onSave);

  useEffect(() => {
    hasChangedRef.current ||= dirty;
    if (hasChangedRef.current && !isSubmitting) {
      saveValues(values).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      );
    }
  }, [values, dirty, isSubmitting]);

  return hasFailed ? (
    <>
      <Notice tone="warning" message={t('clinic.form.autosaveFailed')} />
      <DiscardGuard />
    </>
  ) : null;
}

/** A new item starts with the visit's date, or with the date and professional of `previousItem`. */
function createItem(visit, previousItem, language) {
  const {date = toCalendarDate(visit.createdAt), professional} = previousItem ?? {};
  // The server's clock can be ahead of the device's.
  const today = getToday();
  return {id: createUuid(), values: createFormValues({date: date > today ? today : date, professional}, language)};
}

/** Adds an item to the draft of the parameter `visit` or, with `itemId`, continues one. */
export function DraftItemScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const {formatError} = useFormatter();
  const {formatPatientName} = useVisitText();
  const {draftStore} = useSession();
  const showToast = useToast();
  const {visit, itemId} = route.params;
  const isAddingAnotherRef = useRef(false);
  const finishedIdRef = useRef(null);
  const [item, setItem] = useState(() => {
    const items = draftStore.listItems(visit.id);
    const storedItem = items.find(({id}) => id === itemId);
    return storedItem?.content
      ? {id: itemId, values: createFormValues(storedItem.content, i18n.language), isEdited: true}
      : (storedItem ?? createItem(visit, items.at(-1)?.content, i18n.language));
  });

  function saveItem(fields) {
    return draftStore.updateItems(visit, (items) =>
      putDraftItem(items, {id: item.id, isEdited: item.isEdited, guidelineBodies: listCheckedBodies(items), ...fields}),
    );
  }

  // A field that loses the focus while the screen closes must not make the finished item half-filled again.
  async function saveValues(values) {
    if (finishedIdRef.current !== item.id) {
      await saveItem({values});
    }
  }

  async function finishItem(content) {
    await saveItem({content});
    finishedIdRef.current = item.id;
    if (isAddingAnotherRef.current) {
      showToast(t('clinic.form.addedToDraft', {productName: content.productName}));
      setItem(createItem(visit, content, i18n.language));
    } else {
      navigation.goBack();
    }
  }

  function renderFooter({status: error, dirty, isSubmitting, submitForm}) {
    function submitItem(isAddingAnother) {
      isAddingAnotherRef.current = isAddingAnother;
      // An untouched form that follows other items is skipped, so its validation does not block the summary.
      const items = draftStore.listItems(visit.id);
      const isUnusedExtraItem = !dirty && items.length > 0 && !items.some(({id}) => id === item.id);
      if (isUnusedExtraItem && !isAddingAnother) {
        navigation.goBack();
      } else {
        submitForm();
      }
    }

    return (
      <>
        <Autosave onSave={saveValues} />
        <Notice tone="error" message={error && formatError(error)} />
        <Row gap="small" isWrapping>
          <Button
            label={t('clinic.form.addAnother')}
            aria-label={t('clinic.form.addAnotherLabel')}
            icon="plus"
            variant="outlined"
            disabled={isSubmitting}
            style={styles.addButton}
            onPress={() => submitItem(true)}
          />

          <Button
            label={t('clinic.form.review')}
            isLoading={isSubmitting}
            style={styles.reviewButton}
            onPress={() => submitItem(false)}
          />
        </Row>
      </>
    );
  }

  return (
    <ItemForm key={item.id} initialValues={item.values} onSubmit={finishItem}>
      {(form) => (
        <Screen title={t('clinic.form.title', {name: formatPatientName(visit)})} footer={renderFooter(form)}>
          <ItemFields />
        </Screen>
      )}
    </ItemForm>
  );
}

const styles = StyleSheet.create({
  addButton: {flexGrow: 1},
  reviewButton: {flexGrow: 4},
});
