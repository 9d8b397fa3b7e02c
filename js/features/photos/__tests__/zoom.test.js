import {followTouches, IDENTITY_TRANSFORM} from '../zoom';

const FRAME = {width: 400, height: 600};

test('a pinch does not move the content between the fingers', () => {
  const transform = followTouches(IDENTITY_TRANSFORM, {x: 50, y: -20, spread: 40}, {x: 50, y: -20, spread: 80}, FRAME);

  expect(transform).toEqual({scale: 2, x: -50, y: 20});
});

test('a drag stops at the edge of the frame', () => {
  const transform = followTouches({scale: 2, x: 0, y: 0}, {x: 0, y: 0, spread: 0}, {x: 900, y: 10, spread: 0}, FRAME);

  expect(transform).toEqual({scale: 2, x: 200, y: 10});
});

test.each([
  [1, 1],
  [4000, 5],
])('a pinch from 40 to %i points gives the scale %i', (spread, expectedScale) => {
  const {scale} = followTouches(IDENTITY_TRANSFORM, {x: 0, y: 0, spread: 40}, {x: 0, y: 0, spread}, FRAME);

  expect(scale).toBe(expectedScale);
});
