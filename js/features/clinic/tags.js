import {useTranslation} from 'react-i18next';
import {Tag} from '../../components/Tag';

const STATUS_APPEARANCES = {
  pending: {tone: 'warning', icon: 'clock-outline'},
  confirmed: {tone: 'primary', icon: 'check'},
  rejected: {tone: 'error', icon: 'close'},
};
const CORRECTION_TONES = {pending: 'warning', accepted: 'primary', declined: 'error'};

export function StatusTag({status}) {
  const {t} = useTranslation();
  return <Tag label={t(`clinic.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function ReadTag({guideline}) {
  const {t} = useTranslation();
  return guideline.readAt ? (
    <Tag tone="primary" icon="check-all" label={t('clinic.guideline.read')} />
  ) : (
    <Tag icon="message-text-outline" label={t('clinic.guideline.unread')} />
  );
}

/** `status` is an item's `correctionStatus`. */
export function CorrectionTag({status}) {
  const {t} = useTranslation();
  return (
    <Tag tone={CORRECTION_TONES[status]} icon="file-edit-outline" label={t(`clinic.correction.status.${status}`)} />
  );
}
