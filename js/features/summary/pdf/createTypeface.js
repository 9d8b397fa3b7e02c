import {PDFHexString} from 'pdf-lib';

export const MISSING_CHARACTER_MARK = '[?]';
// Control characters other than the line feed, the soft hyphen, joiners, direction marks and variation selectors.
const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;
// Characters that phone keyboards and pasted labels produce, and that look the same as one in the fonts.
const LOOK_ALIKES = {'\u03bc': '\u00b5', '\u2010': '-', '\u2011': '-', '\u2012': '-'};

/**
 * Wraps an embedded pdf-lib font. It encodes each character once and by itself: shaping whole strings would take most
 * of an export's time, and its ligatures would change the text that a reader copies or searches.
 */
export function createTypeface(font) {
  const codePoints = new Set(font.getCharacterSet());
  const glyphs = new Map();
  let hasMissingCharacters = false;
  const isSupported = (character) => codePoints.has(character.codePointAt(0));

  function getGlyph(character) {
    if (!glyphs.has(character)) {
      glyphs.set(character, {code: font.encodeText(character).asString(), width: font.widthOfTextAtSize(character, 1)});
    }
    return glyphs.get(character);
  }

  function replaceUnsupported(character) {
    if (isSupported(character)) {
      return character;
    }
    const substitute = LOOK_ALIKES[character] ?? character.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
    if ([...substitute].every(isSupported)) {
      return substitute;
    }
    hasMissingCharacters = true;
    return MISSING_CHARACTER_MARK;
  }

  return {
    font,
    hasMissingCharacters: () => hasMissingCharacters,

    /** Returns `text` with only line feeds, single spaces and characters of the font. The other functions need that. */
    sanitizeText: (text) =>
      text
        .normalize('NFC')
        .replace(/[\r\u2028\u2029]/g, '\n')
        .replace(/[^\S\n]+/g, ' ')
        .replace(INVISIBLE_CHARACTERS, '')
        .replace(/[^\n -~]/gu, replaceUnsupported),

    measureText(text, size) {
      let width = 0;
      for (const character of text) {
        width += getGlyph(character).width;
      }
      return width * size;
    },

    encodeText: (text) => PDFHexString.of(Array.from(text, (character) => getGlyph(character).code).join('')),
  };
}
