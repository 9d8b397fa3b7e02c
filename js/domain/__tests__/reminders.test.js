import {getNextOccurrence} from '../reminders';

test.each([
  ['2026-06-10T07:29:59-03:00', '2026-06-10T07:30:00-03:00'],
  ['2026-06-10T07:30:00-03:00', '2026-06-11T07:30:00-03:00'],
  // São Paulo moved its clocks forward on 4 November 2018.
  ['2018-11-03T08:00:00-03:00', '2018-11-04T07:30:00-02:00'],
])('at %s, the next 07:30 is %s', (now, expectedTime) => {
  expect(getNextOccurrence('07:30', Date.parse(now))).toEqual(new Date(expectedTime));
});
