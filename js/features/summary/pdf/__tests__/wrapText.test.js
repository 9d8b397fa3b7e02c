import fc from 'fast-check';
import {wrapText} from '../wrapText';

const measureText = (text) => text.length;
const textArbitrary = fc.string({unit: fc.constantFrom('a', 'b', 'c', ' ', '\n'), maxLength: 200});
const widthArbitrary = fc.integer({min: 1, max: 20});
const removeWhitespace = (text) => text.replace(/\s/g, '');

test('lines break between words and at line feeds', () => {
  expect(wrapText('one two three\n\nfour', 8, measureText)).toEqual(['one two', 'three', 'four']);
});

test('no line is wider than the maximum', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, width) =>
      wrapText(text, width, measureText).every((line) => line.length <= width),
    ),
  );
});

test('no character is lost', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      widthArbitrary,
      (text, width) => removeWhitespace(wrapText(text, width, measureText).join('')) === removeWhitespace(text),
    ),
  );
});
