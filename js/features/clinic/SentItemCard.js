import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withdrawCorrection, withdrawItem} from '../../api/clinic';
import {ApplicationFacts} from '../../components/application/ApplicationFacts';
import {ApplicationHeading} from '../../components/application/ApplicationHeading';
import {Card, Divider} from '../../components/Card';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {useToast} from '../../components/Toast';
import {CorrectionSummary} from './CorrectionSummary';
import {ItemActions} from './ItemActions';
import {useClinicAction} from './queries';
import {StatusTag} from './tags';

export function RejectReason({item}) {
  const {t} = useTranslation();
  const message = item.rejectReason && t('clinic.item.rejectReason', {reason: item.rejectReason});
  return <Notice icon="comment-text-outline" message={message} />;
}

/** Withdraws a pending item or, of a reviewed item, the correction that waits for the patient. */
function WithdrawalSheet({item, onDismiss}) {
  const {t} = useTranslation();
  const showToast = useToast();
  // The request concerns what the user saw, even when the patient answers while the sheet is open.
  const [isItemPending] = useState(item.status === 'pending');
  const sendWithdrawal = useClinicAction(isItemPending ? withdrawItem : withdrawCorrection);
  const textKey = isItemPending ? 'clinic.item' : 'clinic.correction';
  return (
    <ConfirmSheet
      title={t(`${textKey}.withdrawTitle`)}
      message={t(`${textKey}.withdrawMessage`, {productName: item.productName})}
      confirmLabel={t(`${textKey}.withdraw`)}
      cancelLabel={t('clinic.item.keep')}
      onConfirm={() => sendWithdrawal(item.id).then(() => showToast(t(`${textKey}.withdrawn`)))}
      onDismiss={onDismiss}
    />
  );
}

/** An item on the server, with the patient's answer. `isEditable` is false without an active link. */
export function SentItemCard({item, isEditable}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const isPending = item.status === 'pending';
  const canWithdraw = isPending || item.correctionStatus === 'pending';

  return (
    <Card role="group" aria-label={item.productName}>
      <ApplicationHeading application={item} />
      <Row>
        <StatusTag status={item.status} />
      </Row>
      <RejectReason item={item} />
      <Divider />
      <ApplicationFacts application={item} />
      {item.correctionStatus ? <CorrectionSummary item={item} /> : null}
      {isEditable ? (
        <ItemActions
          removeLabel={canWithdraw && t(isPending ? 'clinic.item.withdraw' : 'clinic.correction.withdraw')}
          onRemove={() => setIsWithdrawing(true)}
          editLabel={t('clinic.item.correct')}
          onEdit={() => navigation.navigate('ItemCorrection', {item})}
        />
      ) : null}
      {isWithdrawing ? <WithdrawalSheet item={item} onDismiss={() => setIsWithdrawing(false)} /> : null}
    </Card>
  );
}
