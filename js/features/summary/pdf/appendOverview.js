import {calculateShadingLevels, groupByRegion} from '../../../domain/faceMap';
import {FACE_REGION_IDS} from '../../../domain/regions';
import {summarizeHistory} from '../../../domain/summary';
import {formatDateRange} from '../formatDateRange';
import {drawFaces} from './drawFaces';
import {COLORS, CONTENT_WIDTH, LINE_HEIGHT, PAGE, TEXT_STYLES} from './layout';

const GAP = 8;
const TYPE_TOTALS_LEFT = 410;
const REGION_COLUMN_COUNT = 4;
const REGION_COUNT_WIDTH = 12;

function appendHeading({canvas, t, formatter}, {patientName, history}) {
  canvas.appendText(t('summary.pdf.title'), TEXT_STYLES.title);
  canvas.appendText(patientName, TEXT_STYLES.subtitle);
  const facts = [t('faceMap.applicationCount', {count: history.length}), formatDateRange(history, {t, formatter})];
  canvas.appendText(facts.filter(Boolean).join(' · '), TEXT_STYLES.secondary);
  canvas.y += 1.5 * GAP;
}

function appendDisclaimer({canvas, t}) {
  const text = `${t('common.disclaimer')} ${t('summary.pdf.origin')}`;
  const width = CONTENT_WIDTH - 2 * GAP;
  const height = canvas.wrapText(text, TEXT_STYLES.body, width).length * LINE_HEIGHT + 2 * GAP;
  canvas.drawBox({y: canvas.y, height, fill: COLORS.surfaceMuted});
  canvas.drawText(text, TEXT_STYLES.body, {x: PAGE.left + GAP, y: canvas.y + GAP, width});
  canvas.y += height + 2 * GAP;
}

/** Draws the totals at the right of the page, and returns their height. */
function drawTypeTotals({canvas, t, formatter}, {types, y: top}) {
  const x = TYPE_TOTALS_LEFT;
  let y = top;
  for (const {type, applications} of types) {
    const latestDate = formatter.formatApplicationDate(applications[0]);
    canvas.drawBox({x, y: y + 2, width: 2.5, height: 2 * LINE_HEIGHT - 4, fill: COLORS.applicationTypes[type].color});
    canvas.drawText(t(`types.${type}`), TEXT_STYLES.strong, {x: x + GAP, y});
    canvas.drawText(t('summary.latest', {date: latestDate}), TEXT_STYLES.caption, {x: x + GAP, y: y + LINE_HEIGHT});
    canvas.drawText(String(applications.length), TEXT_STYLES.subtitle, {x: PAGE.right, y: y + 3, align: 'right'});
    y += 2 * LINE_HEIGHT + 6;
  }
  return y - top;
}

/** States the counts in words, for the regions off the map and for a print without color. */
function appendRegionCounts({canvas, formatter}, title, regions) {
  if (regions.length === 0) {
    return;
  }
  canvas.y += GAP;
  canvas.appendText(title, TEXT_STYLES.columnLabel);
  const rowCount = Math.ceil(regions.length / REGION_COLUMN_COUNT);
  regions.forEach(({id, applications}, index) => {
    const x = PAGE.left + REGION_COUNT_WIDTH + (Math.floor(index / rowCount) * CONTENT_WIDTH) / REGION_COLUMN_COUNT;
    const y = canvas.y + (index % rowCount) * LINE_HEIGHT;
    canvas.drawText(String(applications.length), TEXT_STYLES.strong, {x, y, align: 'right'});
    canvas.drawText(formatter.formatRegion(id), TEXT_STYLES.body, {x: x + GAP / 2, y});
  });
  canvas.y += rowCount * LINE_HEIGHT;
}

/** Appends the top of the first page: heading, disclaimer, the shaded face, and the totals by type and by region. */
export function appendOverview(context, {patientName, history}) {
  const {canvas, t} = context;
  const {types} = summarizeHistory(history);
  const regions = groupByRegion(history);
  appendHeading(context, {patientName, history});
  appendDisclaimer(context);

  canvas.drawText(t('summary.pdf.treatedRegions'), TEXT_STYLES.section, {y: canvas.y});
  canvas.drawText(t('summary.byType'), TEXT_STYLES.section, {x: TYPE_TOTALS_LEFT, y: canvas.y});
  const y = canvas.y + TEXT_STYLES.section.lineHeight + 2;
  if (types.length === 0) {
    canvas.drawText(t('faceMap.applicationCount', {count: 0}), TEXT_STYLES.secondary, {x: TYPE_TOTALS_LEFT, y});
  }
  const facesHeight = drawFaces(context, {levels: calculateShadingLevels(regions), y});
  canvas.y = y + Math.max(facesHeight, drawTypeTotals(context, {types, y}));

  const faceRegions = regions.filter(({id}) => FACE_REGION_IDS.includes(id));
  const offMapRegions = regions.filter(({id}) => !FACE_REGION_IDS.includes(id));
  appendRegionCounts(context, t('face.faceSection'), faceRegions);
  appendRegionCounts(context, t('face.offMapSection'), offMapRegions);
}
