import { getDoubleTapTransform, getFocusTransform, getVisibleRegion, MAX_SCALE } from './viewport';

const SIZE = { width: 400, height: 200 };

test('the region around a focused position has that position in its centre', () => {
  const transform = getFocusTransform({ x: 0.25, y: 0.5 }, [], SIZE);

  expect(getVisibleRegion(transform, SIZE, SIZE, 0)).toEqual({ x: 0, y: 0.25, width: 0.5, height: 0.5 });
});

test('the region at the largest scale has no more pixels than the viewport and its margin', () => {
  const { width } = getVisibleRegion({ scale: MAX_SCALE, translateX: 0, translateY: 0 }, SIZE, SIZE, 100);

  expect(width * SIZE.width * MAX_SCALE).toBeCloseTo(600);
});

test('focusing one of two points on the same spot stops at the largest scale', () => {
  const placements = [1, 2].map((point) => ({ point, x: 0.5, y: 0.5 }));

  expect(getFocusTransform(placements[0], placements, SIZE).scale).toBe(MAX_SCALE);
});

test('a double tap keeps the tapped position under the finger', () => {
  const topLeftCorner = { x: 0, y: 0 };

  const transform = getDoubleTapTransform({ scale: 1, translateX: 0, translateY: 0 }, topLeftCorner, SIZE);

  expect(getVisibleRegion(transform, SIZE, SIZE, 0)).toEqual({ x: 0, y: 0, width: 0.5, height: 0.5 });
});

test('a double tap at the largest scale moves nothing', () => {
  const transform = { scale: MAX_SCALE, translateX: 30, translateY: -20 };

  expect(getDoubleTapTransform(transform, { x: 10, y: 10 }, SIZE)).toEqual(transform);
});
