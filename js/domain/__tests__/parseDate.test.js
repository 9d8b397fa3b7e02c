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
  ['MAR/27', '2027-03-31'],
  ['2027 FEB', '2027-02-28'],
])('the expiry %j is %s', (text, date) => {
  expect(parseExpiryDate(text)).toEqual({date});
});

test.each(['31/02/2027', '13/2027', '2027', '1/3/202', 'amanhã', '10 dez', '1/2/3/4'])(
  'the expiry %j is refused',
  (text) => {
    expect(parseExpiryDate(text)).toEqual({error: 'invalidExpiry'});
  },
);

test.each([
  ['12/12/2026', '2026-12-12', 'day'],
  ['3/2021', '2021-03-01', 'month'],
  ['2019', '2019-01-01', 'year'],
  ['12 de agosto de 2023', '2023-08-12', 'day'],
  ['1º de Março de 2024', '2024-03-01', 'day'],
  ['9out24', '2024-10-09', 'day'],
  ['May 5, 2024', '2024-05-05', 'day'],
  ['2024-set-05', '2024-09-05', 'day'],
  ['abr. 2024', '2024-04-01', 'month'],
])('the application date %j is %s with the precision %s', (text, date, precision) => {
  expect(parseApproximateDate(text)).toEqual({date, precision});
});

test.each(['12/11', 'abr/24'])('the application date %j is ambiguous', (text) => {
  expect(parseApproximateDate(text)).toEqual({error: 'ambiguousDate'});
});

test.each(['12 de agosto', 'agosto', '5 ma 2024', '5 6 mar', 'jan fev 2024', '31 abr 2024'])(
  'the application date %j is refused',
  (text) => {
    expect(parseApproximateDate(text)).toEqual({error: 'invalidDate'});
  },
);

test('an exact date needs its day', () => {
  expect(parseExactDate('03/2021')).toEqual({error: 'incompleteDate'});
});
