import {addDays, formatNumericDate, toCalendarDate} from '../calendarDates';

test('the first of March stays in March west of UTC', () => {
  expect(formatNumericDate('2027-03-01')).toBe('01/03/2027');
});

test('21:30 in São Paulo belongs to the local day, not the UTC day', () => {
  expect(toCalendarDate(new Date('2027-06-11T00:30:00Z'))).toBe('2027-06-10');
});

test('adding a day crosses a midnight that daylight saving time skipped', () => {
  expect(addDays('2018-11-03', 1)).toBe('2018-11-04');
});
