import dayjs from 'dayjs';
import 'dayjs/locale/pt-br';
import {formatAmountNumber} from '../domain/amounts';
import {formatNumericDate} from '../domain/calendarDates';
import {
  listPairRegionIds,
  PAIRED_REGION_NAMES,
  REGION_IDS,
  UNKNOWN_REGION_ID,
  WHOLE_FACE_REGION_IDS,
} from '../domain/regions';

/** Returns the functions that turn values into the user's words, for screens and for the PDF. */
export function createFormatter(t, language) {
  /** `value` is a calendar date or a timestamp. `patternName` is a key of the `datePatterns` translations. */
  function formatDate(value, patternName) {
    return dayjs(value)
      .locale(language.toLowerCase())
      .format(t(`datePatterns.${patternName}`));
  }

  /** An approximate date shows only what was entered. `dayPatternName` applies to an exact one. */
  function formatApplicationDate({date, datePrecision = 'day'}, dayPatternName = 'numeric') {
    return formatDate(date, datePrecision === 'day' ? dayPatternName : datePrecision);
  }

  function formatAmount({amount, unit, unitLabel}) {
    if (!amount) {
      return '';
    }
    const number = formatAmountNumber(amount, language);
    return unitLabel ? `${number} ${unitLabel}` : t(`units.amount.${unit}`, {number, count: amount});
  }

  function formatProductName({productName, isProductUnknown}) {
    return isProductUnknown ? t('application.unknownProduct') : productName;
  }

  function formatRegion(id) {
    return t(id === UNKNOWN_REGION_ID ? 'application.unknownRegion' : `regions.${id}`);
  }

  /** Returns the labels of `regionIds` in a fixed order. The whole face, or both sides of a pair, get one label. */
  function listRegionLabels(regionIds) {
    const groups = [
      {ids: WHOLE_FACE_REGION_IDS, key: 'face.wholeFace'},
      ...PAIRED_REGION_NAMES.map((name) => ({ids: listPairRegionIds(name), key: `regionPairs.${name}`})),
    ].filter(({ids}) => ids.every((id) => regionIds.includes(id)));
    const labels = REGION_IDS.filter((id) => regionIds.includes(id)).map((id) => {
      const group = groups.find(({ids}) => ids.includes(id));
      return group ? t(group.key) : formatRegion(id);
    });
    return [...new Set(labels)];
  }

  /** Lists the regions, each with its amount when the application has amounts by region. */
  function formatRegions(application) {
    const {regionIds, regionAmounts} = application;
    if (!regionAmounts) {
      return listRegionLabels(regionIds).join(', ');
    }
    return REGION_IDS.filter((id) => regionIds.includes(id))
      .map((id) => `${formatRegion(id)}: ${formatAmount({...application, amount: regionAmounts[id]})}`)
      .join('\n');
  }

  /** Returns `[{name, label, value, isMono?, isWide?}]` for the filled fields other than product, brand and type. */
  function listApplicationFacts(application) {
    const {batch, expiryDate, registrationNumber, gtin, professional, notes} = application;
    return [
      {name: 'date', value: formatApplicationDate(application)},
      {name: 'amount', value: formatAmount(application)},
      {name: 'batch', value: batch, isMono: true},
      {name: 'expiryDate', value: expiryDate && formatNumericDate(expiryDate)},
      {name: 'registrationNumber', value: registrationNumber, isMono: true},
      {name: 'gtin', value: gtin, isMono: true},
      {name: 'regions', value: formatRegions(application), isWide: true},
      {name: 'professional', value: professional, isWide: true},
      {name: 'notes', value: notes, isWide: true},
    ]
      .filter((fact) => fact.value)
      .map((fact) => ({...fact, label: t(`application.${fact.name}`)}));
  }

  /** Translates `error.code`. Any other error gets a general message, never its technical text. */
  function formatError(error) {
    const count = Math.ceil((error?.retryAfterSeconds ?? 60) / 60);
    return t([`errors.${error?.code}`, 'errors.unknown'], {count});
  }

  return {
    formatAmount,
    formatApplicationDate,
    formatDate,
    formatError,
    formatProductName,
    formatRegion,
    formatRegions,
    listApplicationFacts,
    listRegionLabels,
  };
}
