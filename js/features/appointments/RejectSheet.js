import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewItem} from '../../api/appointments';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {TextField} from '../../components/form/TextField';
import {cleanText, MAX_NOTE_LENGTH} from '../../domain/text';
import {useSyncedRequest} from './useSyncedRequest';

/** Holds the text inside the sheet's portal, as Sheet requires, and reports it through `reasonRef`. */
function ReasonField({reasonRef}) {
  const {t} = useTranslation();
  const [reason, setReason] = useState('');

  function changeReason(text) {
    setReason(text);
    reasonRef.current = text;
  }

  return (
    <TextField
      label={t('review.rejectReason')}
      hint={t('review.optional')}
      value={reason}
      maxLength={MAX_NOTE_LENGTH}
      multiline
      onChangeText={changeReason}
    />
  );
}

export function RejectSheet({item, onDismiss}) {
  const {t} = useTranslation();
  const sendSyncedRequest = useSyncedRequest();
  const reasonRef = useRef('');

  function submitRejection() {
    const answer = {status: 'rejected', rejectReason: cleanText(reasonRef.current)};
    return sendSyncedRequest((client) => reviewItem(client, item, answer), t('review.rejectedToast'));
  }

  return (
    <ConfirmSheet
      title={t('review.rejectTitle')}
      message={t('review.rejectMessage', {productName: item.productName})}
      confirmLabel={t('review.rejectItem')}
      onConfirm={submitRejection}
      onDismiss={onDismiss}
    >
      <ReasonField reasonRef={reasonRef} />
    </ConfirmSheet>
  );
}
