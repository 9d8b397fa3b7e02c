import {randomUUID} from 'node:crypto';
import {addDays} from '../../js/domain/calendarDates';
import {WEEKDAYS} from '../../js/domain/homeProducts';
import {createCheckId, createReminderId} from '../../js/domain/routineIds';

/** `addedDate` defaults to `startDate`, so the product is due from that day. */
export function buildHomeProduct({startDate = '2024-12-01', ...overrides} = {}) {
  return {
    id: randomUUID(),
    name: 'Example Serum',
    brand: 'Acme',
    category: 'serum',
    gtin: null,
    slots: ['morning'],
    weekdays: WEEKDAYS,
    previousSchedules: [],
    startDate,
    addedDate: startDate,
    archivedAt: null,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildRoutineCheck(product, day, {slot = product.slots[0], ...overrides} = {}) {
  const timestamp = new Date().toISOString();
  const id = createCheckId(product.id, day, slot);
  return {id, homeProductId: product.id, day, slot, doneAt: timestamp, updatedAt: timestamp, ...overrides};
}

/** Returns a check for each of the product's current slots on `dayCount` consecutive days from `firstDay`. */
export function buildDailyChecks(product, firstDay, dayCount) {
  const days = Array.from({length: dayCount}, (_, index) => addDays(firstDay, index));
  return days.flatMap((day) => product.slots.map((slot) => buildRoutineCheck(product, day, {slot})));
}

export function buildReminderSetting(user, {slot = 'morning', ...overrides} = {}) {
  const updatedAt = new Date().toISOString();
  return {id: createReminderId(user.id, slot), slot, time: '07:30', enabled: true, updatedAt, ...overrides};
}
