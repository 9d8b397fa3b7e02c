import {createScanFilter} from '../createScanFilter';

const EAN = {format: 'ean-13', value: '7890000000017'};
const DATA_MATRIX = {format: 'data-matrix', value: '01078900000000171727030110L2291'};

test('a code that stays in view is selected once', () => {
  const selectNewCode = createScanFilter();

  const selections = [0, 1000, 2000, 3000, 4000, 5000].map((now) => selectNewCode([EAN], {now}));

  expect(selections.filter(Boolean)).toEqual([EAN]);
});

test('a code that returns after three seconds out of view is selected again', () => {
  const selectNewCode = createScanFilter();
  selectNewCode([EAN], {now: 0});

  expect(selectNewCode([EAN], {now: 3000})).toBe(EAN);
});

test('of two codes in a frame the longer one is selected', () => {
  expect(createScanFilter()([EAN, DATA_MATRIX], {now: 0})).toBe(DATA_MATRIX);
});

test('a code first seen during a pause is selected after it', () => {
  const selectNewCode = createScanFilter();

  const selections = [true, false].map((isPaused) => selectNewCode([EAN], {now: 0, isPaused}));

  expect(selections).toEqual([undefined, EAN]);
});
