import {formatNumericDate} from '../domain/calendarDates';
import {HOME_PRODUCT_CATEGORIES, listPeriodsOfUse, SLOTS, WEEKDAYS} from '../domain/homeProducts';

/** Returns the functions that describe a home product in the user's words, for screens and for the PDF. */
export function createRoutineFormatter(t) {
  /** The API accepts any text as a category. One that the app does not offer shows as it is stored. */
  function formatCategory(category) {
    return HOME_PRODUCT_CATEGORIES.includes(category) ? t(`routine.categories.${category}`) : category;
  }

  /** Removes the padding of a 14-digit `gtin`, which leaves the 8, 12 or 13 digits that the package shows. */
  function formatBarcode(gtin) {
    return gtin.replace(/^(0{6}|0{1,2})/, '');
  }

  function formatSlots(slots) {
    return SLOTS.filter((slot) => slots.includes(slot))
      .map((slot) => t(`routine.slots.${slot}`))
      .join(', ');
  }

  function formatWeekdays(weekdays) {
    if (weekdays.length === WEEKDAYS.length) {
      return t('routine.everyDay');
    }
    return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => t(`routine.shortWeekdays.${weekday}`))
      .join(', ');
  }

  function formatSchedule({slots, weekdays}) {
    return `${formatSlots(slots)} · ${formatWeekdays(weekdays)}`;
  }

  /** Returns one label for each period of use, oldest first. */
  function listPeriodLabels(product) {
    const labels = listPeriodsOfUse(product).map(({startDate, endDate}) =>
      t(endDate ? 'routine.closedPeriod' : 'routine.openPeriod', {
        start: formatNumericDate(startDate),
        end: endDate && formatNumericDate(endDate),
      }),
    );
    return labels.length > 0 ? labels : [t('routine.archivedOn', {date: formatNumericDate(product.archivedAt)})];
  }

  return {formatBarcode, formatCategory, formatSchedule, formatSlots, formatWeekdays, listPeriodLabels};
}
