import {execFileSync} from 'node:child_process';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

/** The `readFont` of the fonts service, for Node. */
export function readFont(family) {
  return readFile(path.join(__dirname, `../../assets/fonts/${family}.ttf`), 'base64');
}

/** Returns the text of each page of the PDF in `bytes`, in drawing order, as Poppler's pdftotext reads it. */
export function extractPageTexts(bytes) {
  const text = execFileSync('pdftotext', ['-raw', '-enc', 'UTF-8', '-', '-'], {input: bytes, encoding: 'utf8'});
  return text.split('\f').slice(0, -1);
}

/** Returns the text of the whole PDF, with one space in place of each line break. */
export function extractText(bytes) {
  return extractPageTexts(bytes).join(' ').replace(/\s+/g, ' ');
}
