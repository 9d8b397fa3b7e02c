import {addDays, formatNumericDate, toCalendarDate} from '../calendarDates';
import {parseApproximateDate, parseExactDate, parseExpiryDate} from '../parseDate';

test.each([
  ['01/03/2027', '2027-03-01'],
  ['1/3/27', '2027-03-01'],
  [' 1.3.2027 ', '2027-03-01'],
  ['01032027', '2027-03-01'],
  ['010327', '2027-03-01'],
  ['2027-03-01', '2027-03-01'],
  ['03/2027', '2027-03-31'],
  ['03/27', '2027-03-31'],
  ['0327', '2027-03-31'],
  ['032027', '2027-03-31'],
  ['2028-02', '2028-02-29'],
])('the expiry %j is %s', (text, date) => {
  expect(parseExpiryDate(text)).toEqual({date});
});

test.each(['31/02/2027', '13/2027', '2027', '1/3/202', 'amanhã', '1/2/3/4'])('the expiry %j is refused', (text) => {
  expect(parseExpiryDate(text)).toEqual({error: 'invalidExpiry'});
});

test.each([
  ['12/12/2026', '2026-12-12', 'day'],
  ['3/2021', '2021-03-01', 'month'],
  ['2019', '2019-01-01', 'year'],
])('the application date %j is %s with the precision %s', (text, date, precision) => {
  expect(parseApproximateDate(text)).toEqual({date, precision});
});

test('an application date of two short numbers is ambiguous', () => {
  expect(parseApproximateDate('12/11')).toEqual({error: 'ambiguousDate'});
});

test('an exact date needs its day', () => {
  expect(parseExactDate('03/2021')).toEqual({error: 'incompleteDate'});
});

test('the first of March stays in March west of UTC', () => {
  expect(formatNumericDate('2027-03-01')).toBe('01/03/2027');
});

test('21:30 in São Paulo belongs to the local day, not the UTC day', () => {
  expect(toCalendarDate(new Date('2027-06-11T00:30:00Z'))).toBe('2027-06-10');
});

test('adding a day crosses a midnight that daylight saving time skipped', () => {
  expect(addDays('2018-11-03', 1)).toBe('2018-11-04');
});
