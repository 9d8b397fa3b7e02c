/** Splits a word that is wider than `maxWidth`. */
function splitWord(word, maxWidth, measureText) {
  const parts = [''];
  let width = 0;
  for (const character of word) {
    const characterWidth = measureText(character);
    if (width + characterWidth > maxWidth) {
      parts.push('');
      width = 0;
    }
    parts[parts.length - 1] += character;
    width += characterWidth;
  }
  return parts;
}

function wrapParagraph(paragraph, maxWidth, measureText) {
  const spaceWidth = measureText(' ');
  const lines = [];
  let lineWidth = Infinity;
  for (const word of paragraph.split(' ').filter(Boolean)) {
    const wordWidth = measureText(word);
    if (lineWidth + spaceWidth + wordWidth <= maxWidth) {
      lines[lines.length - 1] += ` ${word}`;
      lineWidth += spaceWidth + wordWidth;
    } else if (wordWidth <= maxWidth) {
      lines.push(word);
      lineWidth = wordWidth;
    } else {
      lines.push(...splitWord(word, maxWidth, measureText));
      lineWidth = measureText(lines.at(-1));
    }
  }
  return lines;
}

/** Returns the lines of `text`, none wider than `maxWidth`. It keeps line breaks, and drops empty lines. */
export function wrapText(text, maxWidth, measureText) {
  return text.split('\n').flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, measureText));
}
