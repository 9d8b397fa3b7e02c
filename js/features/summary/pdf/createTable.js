import {COLORS, LINE_HEIGHT, PAGE, TEXT_STYLES} from './layout';

const CELL_PADDING = 5;
const HEADER_HEIGHT = 18;
const TITLE_MARGIN = 14;
// The details of a longer row may continue on the next page, so that the row does not leave most of a page empty.
const MAX_UNBROKEN_LINE_COUNT = 24;

/** Starts a section, on a new page unless `contentHeight` also fits below its title. */
export function appendSectionTitle(canvas, title, contentHeight) {
  canvas.y += TITLE_MARGIN;
  canvas.reserveSpace(TEXT_STYLES.section.lineHeight + CELL_PADDING + contentHeight);
  canvas.appendText(title, TEXT_STYLES.section);
  canvas.y += CELL_PADDING;
}

/**
 * Returns `{appendRow}`. The keys of `columnWidths` name the `summary.pdf.columns` translations, which form a header
 * that repeats on each page. A row is `{cells, details}`: each cell is a list of `[text, styleName]`, and `details` is
 * such a list that spans all columns but the first. An entry without text is skipped.
 */
export function createTable({canvas, t}, {title, columnWidths}) {
  const columns = Object.entries(columnWidths).map(([name, width]) => ({
    label: t(`summary.pdf.columns.${name}`),
    width,
  }));
  const offsets = columns.map((_, index) => columns.slice(0, index).reduce((x, {width}) => x + width, PAGE.left));
  let headerPage = null;

  function layOutCell(entries, x, width) {
    return entries
      .filter(([text]) => text)
      .flatMap(([text, styleName]) => {
        const style = TEXT_STYLES[styleName];
        return canvas.wrapText(text, style, width - 2 * CELL_PADDING).map((line) => ({line, style, x}));
      });
  }

  function appendHeader() {
    headerPage = canvas.page;
    canvas.drawBox({y: canvas.y, height: HEADER_HEIGHT, fill: COLORS.primaryContainer});
    const y = canvas.y + (HEADER_HEIGHT - LINE_HEIGHT) / 2;
    columns.forEach(({label}, index) =>
      canvas.drawText(label, TEXT_STYLES.columnLabel, {x: offsets[index] + CELL_PADDING, y}),
    );
    canvas.y += HEADER_HEIGHT + CELL_PADDING;
  }

  function reserveLines(lineCount) {
    const height = lineCount * LINE_HEIGHT + CELL_PADDING;
    if (headerPage) {
      canvas.reserveSpace(height);
    } else {
      appendSectionTitle(canvas, title, HEADER_HEIGHT + CELL_PADDING + height);
    }
    if (canvas.page !== headerPage) {
      appendHeader();
    }
  }

  /** Draws lists of lines side by side, and continues on new pages as needed. */
  function appendLines(cellLines, lineCount) {
    for (let startIndex = 0; startIndex < lineCount;) {
      reserveLines(1);
      const availableLineCount = Math.max(Math.floor((PAGE.bottom - CELL_PADDING - canvas.y) / LINE_HEIGHT), 1);
      const endIndex = Math.min(startIndex + availableLineCount, lineCount);
      for (const lines of cellLines) {
        lines.slice(startIndex, endIndex).forEach(({line, style, x}, index) => {
          canvas.drawLine(line, style, {x: x + CELL_PADDING, y: canvas.y + index * LINE_HEIGHT});
        });
      }
      canvas.y += (endIndex - startIndex) * LINE_HEIGHT;
      startIndex = endIndex;
    }
  }

  function appendRow({cells, details = []}) {
    const cellLines = cells.map((entries, index) => layOutCell(entries, offsets[index], columns[index].width));
    const cellLineCount = Math.max(...cellLines.map((lines) => lines.length));
    const detailLines = layOutCell(details, offsets[1], PAGE.right - offsets[1]);
    reserveLines(Math.max(cellLineCount, Math.min(cellLineCount + detailLines.length, MAX_UNBROKEN_LINE_COUNT)));
    appendLines(cellLines, cellLineCount);
    appendLines([detailLines], detailLines.length);
    canvas.drawRule(canvas.y + CELL_PADDING);
    canvas.y += 2 * CELL_PADDING;
  }

  return {appendRow};
}
