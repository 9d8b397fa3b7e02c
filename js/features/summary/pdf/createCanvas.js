import {
  beginText,
  endText,
  LineCapStyle,
  moveText,
  PDFName,
  rgb,
  setFillingColor,
  setFontAndSize,
  showText,
} from 'pdf-lib';
import {COLORS, CONTENT_WIDTH, PAGE} from './layout';
import {wrapText} from './wrapText';

// The distance from the middle of a line to its baseline, as a fraction of the font size.
const BASELINE_OFFSET = 0.35;
const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};

/** Short numbers shrink the page content, whose compression is the slowest part of an export. */
function roundNumber(number) {
  return Math.round(number * 100) / 100;
}

function parseColor(hexColor) {
  const parseChannel = (index) => roundNumber(parseInt(hexColor.slice(index, index + 2), 16) / 255);
  return hexColor && rgb(parseChannel(1), parseChannel(3), parseChannel(5));
}

/**
 * Draws on the current `page` of `pdf`, with `y` growing downwards. `canvas.y` is where the next block starts.
 * `typefaces` maps font families to the results of `createTypeface`. A `style` is one of TEXT_STYLES.
 */
export function createCanvas(pdf, typefaces) {
  const canvas = {
    page: null,
    y: 0,

    addPage() {
      canvas.page = pdf.addPage([PAGE.width, PAGE.height]);
      canvas.y = PAGE.top;
      for (const [family, {font}] of Object.entries(typefaces)) {
        canvas.page.node.setFontDictionary(PDFName.of(family), font.ref);
      }
    },

    hasSpace: (height) => canvas.y + height <= PAGE.bottom,

    reserveSpace(height) {
      if (!canvas.hasSpace(height)) {
        canvas.addPage();
      }
    },

    /** Returns lines that `drawLine` accepts. */
    wrapText(text, {family, size}, width = CONTENT_WIDTH) {
      const {sanitizeText, measureText} = typefaces[family];
      return wrapText(sanitizeText(text), width, (part) => measureText(part, size));
    },

    /** Draws one result of `wrapText`. `y` is the top of the line, and `x` is the point that `align` refers to. */
    drawLine(line, {family, size, lineHeight, color}, {x, y, align = 'left'}) {
      const {encodeText, measureText} = typefaces[family];
      const left = align === 'left' ? x : x - measureText(line, size) * ALIGNMENT_FACTORS[align];
      const baseline = y + lineHeight / 2 + size * BASELINE_OFFSET;
      canvas.page.pushOperators(
        beginText(),
        setFillingColor(parseColor(color)),
        setFontAndSize(family, size),
        moveText(roundNumber(left), roundNumber(PAGE.height - baseline)),
        showText(encodeText(line)),
        endText(),
      );
    },

    /** Draws `text` at a position, wrapped to `width`, and returns its height. */
    drawText(text, style, {x = PAGE.left, y, width, align}) {
      const lines = canvas.wrapText(text, style, width);
      lines.forEach((line, index) => canvas.drawLine(line, style, {x, y: y + index * style.lineHeight, align}));
      return lines.length * style.lineHeight;
    },

    /** Draws `text` at `canvas.y`, continues on new pages as needed, and moves `canvas.y` below it. */
    appendText(text, style) {
      for (const line of canvas.wrapText(text, style)) {
        canvas.reserveSpace(style.lineHeight);
        canvas.drawLine(line, style, {x: PAGE.left, y: canvas.y});
        canvas.y += style.lineHeight;
      }
    },

    drawBox({x = PAGE.left, y, width = CONTENT_WIDTH, height, fill, stroke}) {
      const colors = {color: parseColor(fill), borderColor: parseColor(stroke), borderWidth: stroke ? 0.5 : 0};
      canvas.page.drawRectangle({x, y: PAGE.height - y - height, width, height, ...colors});
    },

    drawRule: (y) => canvas.drawBox({y, height: 0.5, fill: COLORS.fieldOutline}),

    drawPath(path, {x, y, scale, fill, stroke, strokeWidth}) {
      canvas.page.drawSvgPath(path, {
        x,
        y: PAGE.height - y,
        scale,
        color: parseColor(fill),
        borderColor: parseColor(stroke),
        borderWidth: stroke ? strokeWidth : 0,
        borderLineCap: LineCapStyle.Round,
      });
    },

    /** Draws an embedded image as large as the box allows, at its top left corner. */
    drawImage(image, {x, y, width, height}) {
      const size = image.scaleToFit(width, height);
      canvas.page.drawImage(image, {x, y: PAGE.height - y - size.height, ...size});
    },
  };
  return canvas;
}
