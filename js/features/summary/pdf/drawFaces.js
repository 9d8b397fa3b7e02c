import face from '../../../domain/face.json';
import {SHADING_LEVELS} from '../../../domain/faceMap';
import {FACE_VIEWS} from '../../../domain/regions';
import {COLORS, LINE_HEIGHT, PAGE, TEXT_STYLES} from './layout';

const [, , VIEW_BOX_WIDTH, VIEW_BOX_HEIGHT] = face.viewBox.split(' ').map(Number);
const FACE_WIDTH = 116;
const SCALE = FACE_WIDTH / VIEW_BOX_WIDTH;
const FACE_HEIGHT = VIEW_BOX_HEIGHT * SCALE;
const SWATCH_SIZE = 8;
const LEGEND_LABEL_WIDTH = 116;
const LEGEND_ITEM_WIDTH = 36;

function drawFace(canvas, {view, levels, x, y}) {
  const {hair, skin, regions, brows, lines} = face.views[view];
  const drawPath = (path, paint) => canvas.drawPath(path, {x, y, scale: SCALE, strokeWidth: 1.2, ...paint});
  drawPath(hair, {fill: COLORS.face.hair, stroke: COLORS.face.outline});
  skin.forEach((path) => drawPath(path, {fill: COLORS.face.skin, stroke: COLORS.face.outline}));
  for (const [id, path] of Object.entries(regions)) {
    drawPath(path, levels[id] ? {fill: COLORS.shading[levels[id]]} : {stroke: COLORS.face.regionOutline});
  }
  drawPath(brows, {fill: COLORS.face.features});
  drawPath(lines, {stroke: COLORS.face.features});
}

function drawLegend({canvas, t}, y) {
  canvas.drawText(t('summary.pdf.legend'), TEXT_STYLES.caption, {x: PAGE.left + LEGEND_LABEL_WIDTH, y, align: 'right'});
  for (const level of SHADING_LEVELS) {
    const x = PAGE.left + LEGEND_LABEL_WIDTH + SWATCH_SIZE + level * LEGEND_ITEM_WIDTH;
    const paint = level === 0 ? {stroke: COLORS.fieldOutline} : {fill: COLORS.shading[level]};
    canvas.drawBox({x, y: y + (LINE_HEIGHT - SWATCH_SIZE) / 2, width: SWATCH_SIZE, height: SWATCH_SIZE, ...paint});
    canvas.drawText(t(`faceMap.levels.${level}`), TEXT_STYLES.caption, {x: x + 1.5 * SWATCH_SIZE, y});
  }
}

/** Draws the three shaded views and their legend at the left of the page, and returns their height. */
export function drawFaces(context, {levels, y}) {
  const {canvas, t} = context;
  FACE_VIEWS.forEach((view, index) => {
    const x = PAGE.left + index * FACE_WIDTH;
    drawFace(canvas, {view, levels, x, y});
    const labelPosition = {x: x + FACE_WIDTH / 2, y: y + FACE_HEIGHT + 2, align: 'center'};
    canvas.drawText(t(`face.views.${view}`), TEXT_STYLES.caption, labelPosition);
    if (view === 'front') {
      const sideY = y + FACE_HEIGHT * 0.7;
      canvas.drawText(t('face.shortViews.right'), TEXT_STYLES.caption, {x: x + 8, y: sideY});
      canvas.drawText(t('face.shortViews.left'), TEXT_STYLES.caption, {
        x: x + FACE_WIDTH - 8,
        y: sideY,
        align: 'right',
      });
    }
  });
  drawLegend(context, y + FACE_HEIGHT + 1.5 * LINE_HEIGHT);
  return FACE_HEIGHT + 2.5 * LINE_HEIGHT;
}
