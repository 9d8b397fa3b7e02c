import {calculateShadingLevels} from '../../../domain/faceMap';
import {describePendingReviews} from '../describePendingReviews';
import {formatDateRange} from '../formatDateRange';
import {drawFaces} from './drawFaces';
import {COLORS, LINE_HEIGHT, PAGE, TEXT_STYLES} from './layout';

const GAP = 8;
const TYPE_TOTALS_LEFT = 410;

function appendHeading({canvas, t, formatter}, {patientName, history, pendingReviews}) {
  canvas.appendText(t('summary.pdf.title'), TEXT_STYLES.title);
  canvas.appendText(patientName, TEXT_STYLES.subtitle);
  const facts = [t('faceMap.applicationCount', {count: history.length}), formatDateRange(history, {t, formatter})];
  canvas.appendText(facts.filter(Boolean).join(' · '), TEXT_STYLES.body);
  const pendingMessage = describePendingReviews(pendingReviews, {t, keyPrefix: 'summary.pdf'});
  if (pendingMessage) {
    canvas.appendText(pendingMessage, TEXT_STYLES.warning);
  }
  canvas.y += GAP / 2;
  canvas.appendText(`${t('common.disclaimer')} ${t('summary.pdf.origin')}`, TEXT_STYLES.secondary);
  canvas.y += 1.5 * GAP;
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

/** Appends the top of the first page: heading, disclaimer, the shaded face, and the totals by type. */
export function appendOverview(context, {patientName, history, pendingReviews, types, regions}) {
  const {canvas, t} = context;
  appendHeading(context, {patientName, history, pendingReviews});

  canvas.drawText(t('summary.pdf.treatedRegions'), TEXT_STYLES.section, {y: canvas.y});
  canvas.drawText(t('summary.byType'), TEXT_STYLES.section, {x: TYPE_TOTALS_LEFT, y: canvas.y});
  const y = canvas.y + TEXT_STYLES.section.lineHeight + 2;
  if (types.length === 0) {
    canvas.drawText(t('faceMap.applicationCount', {count: 0}), TEXT_STYLES.secondary, {x: TYPE_TOTALS_LEFT, y});
  }
  const facesHeight = drawFaces(context, {levels: calculateShadingLevels(regions), y});
  canvas.y = y + Math.max(facesHeight, drawTypeTotals(context, {types, y}));
}
