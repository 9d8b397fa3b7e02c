import face from '../../js/domain/face.json';

const SCALE = 3;
const [, , WIDTH, HEIGHT] = face.viewBox.split(' ').map(Number);
const EXPRESSION_LINES = 'M112 92q38-10 76 0M108 104q42-10 84 0M114 116q36-8 72 0M145 128v16M155 128v16';

function fillPath(context, path, color) {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function strokePath(context, path, color) {
  context.strokeStyle = color;
  context.stroke(new Path2D(path));
}

function drawFace(context, isAfter) {
  const {hair, skin, brows, lines, regions} = face.views.front;
  fillPath(context, `M0 0H${WIDTH}V${HEIGHT}H0Z`, isAfter ? '#CFE3DF' : '#DDD6CE');
  fillPath(context, hair, '#4A332A');
  for (const path of skin) {
    fillPath(context, path, isAfter ? '#E3B394' : '#D9A989');
    strokePath(context, path, '#B98565');
  }
  fillPath(context, regions.lips_upper + regions.lips_lower, isAfter ? '#BC5560' : '#B97B70');
  fillPath(context, brows, '#4A332A');
  strokePath(context, lines, '#6B4636');
  if (!isAfter) {
    fillPath(context, regions.under_eyes + regions.nasolabial_folds, '#C99778');
    strokePath(context, EXPRESSION_LINES, '#B98565');
  }
}

function drawLabel(context) {
  fillPath(context, `M0 0H${WIDTH}V${HEIGHT}H0Z`, '#B9C7CC');
  fillPath(context, 'M30 110H270V280H30Z', '#FFFFFF');
  fillPath(context, 'M30 110H270V126H30Z', '#B03A63');
  context.fillStyle = '#12302F';
  context.font = '18px DMSans-Bold';
  context.fillText('Produto Exemplo', 46, 160);
  context.font = '14px DMMono-Medium';
  context.fillText('LOTE L2291', 46, 190);
  context.fillText('VAL  03/2027', 46, 210);
  for (let index = 0; index < 34; index += 1) {
    context.fillRect(46 + index * 6, 226, 1 + ((index * index) % 7) / 2, 38);
  }
}

/** Draws an invented image of the kind `before`, `after` or `label`, and returns it as a JPEG data URI. */
export function drawSamplePhoto(kind) {
  const canvas = Object.assign(document.createElement('canvas'), {width: WIDTH * SCALE, height: HEIGHT * SCALE});
  const context = Object.assign(canvas.getContext('2d'), {lineWidth: 1.4, lineCap: 'round'});
  context.scale(SCALE, SCALE);
  if (kind === 'label') {
    drawLabel(context);
  } else {
    drawFace(context, kind === 'after');
  }
  return canvas.toDataURL('image/jpeg', 0.8);
}
