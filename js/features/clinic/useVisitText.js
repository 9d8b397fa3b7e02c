import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../components/useFormatter';
import {addDays, getToday, toCalendarDate} from '../../domain/calendarDates';

const RELATIVE_DAY_OFFSETS = {yesterday: -1, today: 0, tomorrow: 1};

/** Returns the functions that describe a visit in the user's words. */
export function useVisitText() {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();

  /** An anonymized visit has no name. */
  function formatPatientName({patientName}) {
    return patientName ?? t('clinic.visit.anonymous');
  }

  function formatTimestamp(timestamp) {
    const [dayName = 'other'] =
      Object.entries(RELATIVE_DAY_OFFSETS).find(
        ([, offset]) => addDays(getToday(), offset) === toCalendarDate(timestamp),
      ) ?? [];
    return t(`clinic.timestamp.${dayName}`, {
      date: formatDate(timestamp, 'short'),
      time: formatDate(timestamp, 'time'),
    });
  }

  /** The start and the clinic's reference, which tell two patients of the same name apart. */
  function formatVisitCaption({createdAt, reference}) {
    const start = formatTimestamp(createdAt);
    const parts = [start[0].toUpperCase() + start.slice(1), reference && t('clinic.reference.short', {reference})];
    return parts.filter(Boolean).join(' · ');
  }

  return {formatPatientName, formatTimestamp, formatVisitCaption};
}
