import {formatAmountNumber, parseAmount, sumAmounts} from '../amounts';

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 20 ', 20],
  [',5', 0.5],
  ['0.125', 0.125],
  ['1,125', 1.125],
  ['1000', 1000],
])('%j is %d', (text, amount) => {
  expect(parseAmount(text, 'pt-BR')).toEqual({amount});
});

test.each([
  ['1.000', 'pt-BR', 'ambiguousAmount'],
  ['1.500', 'pt-BR', 'ambiguousAmount'],
  ['1,500', 'en', 'ambiguousAmount'],
  ['1.000', 'en', 'ambiguousAmount'],
  ['0', 'pt-BR', 'amountNotPositive'],
  ['-1', 'pt-BR', 'amountNotPositive'],
  ['1e3', 'pt-BR', 'invalidAmount'],
  [',', 'pt-BR', 'invalidAmount'],
  ['100000', 'pt-BR', 'amountTooLarge'],
  ['0,0001', 'pt-BR', 'amountTooPrecise'],
])('%j in %s is refused with %s', (text, language, error) => {
  expect(parseAmount(text, language)).toEqual({error});
});

test('a sum has no floating-point residue', () => {
  expect(sumAmounts([0.1, 0.2])).toBe(0.3);
});

test('Portuguese uses a decimal comma', () => {
  expect(formatAmountNumber(1.5, 'pt-BR')).toBe('1,5');
});
