import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {correctItem} from '../../api/clinic';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {SubmitButton} from '../../components/form/Form';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {createFormValues} from '../../domain/applicationForm';
import {getLatestContent, isSameContent} from '../../domain/clinicItems';
import {ItemFields, ItemForm} from './ItemForm';
import {useClinicAction, useVisit} from './queries';
import {RejectReason} from './SentItemCard';

/** Corrects the sent item in the parameter `item`. A version conflict keeps the form, and a second submit prevails. */
export function CorrectionScreen({navigation, route}) {
  const {t, i18n} = useTranslation();
  const showToast = useToast();
  const sendCorrection = useClinicAction(correctItem);
  const {item: openedItem} = route.params;
  const {visit} = useVisit(openedItem.visitId);
  const item = visit?.items?.find(({id}) => id === openedItem.id) ?? openedItem;
  const [hasConflict, setHasConflict] = useState(false);
  const openedContent = getLatestContent(openedItem);

  async function submitCorrection(content) {
    if (isSameContent(content, getLatestContent(item))) {
      showToast(t('clinic.correction.unchanged'));
      navigation.goBack();
      return;
    }
    try {
      await sendCorrection(item.id, {...content, expectedVersion: (hasConflict ? item : openedItem).version});
    } catch (error) {
      if (error.code !== 'version_conflict') {
        throw error;
      }
      setHasConflict(true);
      return;
    }
    showToast(t('clinic.correction.sent'));
    navigation.goBack();
  }

  const footer = (
    <>
      <Notice tone="warning" message={hasConflict && t('clinic.correction.conflict')} />
      <SubmitButton label={t('clinic.correction.send')} />
    </>
  );
  return (
    <ItemForm initialValues={createFormValues(openedContent, i18n.language)} onSubmit={submitCorrection}>
      <Screen variant="form" title={t('clinic.correction.title')} footer={footer}>
        <Notice message={t(`clinic.correction.explanation.${item.status}`)} />
        <RejectReason item={item} />
        <ItemFields />
        <DiscardGuard />
      </Screen>
    </ItemForm>
  );
}
