// The geometry of a zoomable photo. A transform is `{scale, x, y}`: a scale about the frame's center, then an offset.

export const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};
const MAX_SCALE = 5;

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/** Returns `{x, y, spread}`: the center of the first two of `points`, and the distance between them. */
export function measureTouches([first, second = first]) {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    spread: Math.hypot(first.x - second.x, first.y - second.y),
  };
}

/**
 * Moves and scales `transform` so that the content under the touches `from` is under the touches `to`, without
 * uncovering an edge of `frame`. Both are measured from the frame's center.
 */
export function followTouches(transform, from, to, frame) {
  const scale = clampNumber(transform.scale * (from.spread > 0 ? to.spread / from.spread : 1), 1, MAX_SCALE);
  const calculateOffset = (axis, frameSize) => {
    const maxOffset = ((scale - 1) * frameSize) / 2;
    return clampNumber(to[axis] - ((from[axis] - transform[axis]) * scale) / transform.scale, -maxOffset, maxOffset);
  };
  return {scale, x: calculateOffset('x', frame.width), y: calculateOffset('y', frame.height)};
}
