import {appendSectionTitle} from './createTable';
import {CONTENT_WIDTH, LINE_HEIGHT, PAGE, TEXT_STYLES} from './layout';

const COLUMN_COUNT = 4;
const COUNT_WIDTH = 16;
const GAP = 4;

/** Appends the result of `groupByRegion` in words, for the regions off the map and for a print without color. */
export function appendRegionCounts({canvas, t, formatter}, regions) {
  if (regions.length === 0) {
    return;
  }
  const rowCount = Math.ceil(regions.length / COLUMN_COUNT);
  appendSectionTitle(canvas, t('summary.pdf.regionCounts'), rowCount * LINE_HEIGHT);
  regions.forEach(({id, applications}, index) => {
    const x = PAGE.left + COUNT_WIDTH + (Math.floor(index / rowCount) * CONTENT_WIDTH) / COLUMN_COUNT;
    const y = canvas.y + (index % rowCount) * LINE_HEIGHT;
    canvas.drawText(String(applications.length), TEXT_STYLES.strong, {x, y, align: 'right'});
    canvas.drawText(formatter.formatRegion(id), TEXT_STYLES.body, {x: x + GAP, y});
  });
  canvas.y += rowCount * LINE_HEIGHT;
}
