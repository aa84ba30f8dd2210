import * as fc from 'fast-check';
import { CENTERED_CROP, getCropRectangle } from './crop';

test('takes the middle of a portrait image', () => {
  expect(getCropRectangle({ width: 3000, height: 4000 }, CENTERED_CROP)).toEqual({
    originX: 0,
    originY: 1000,
    width: 3000,
    height: 2000,
  });
});

test('shows the left part when a zoomed image is dragged to the right', () => {
  const crop = { scale: 2, offsetX: 0.5, offsetY: 0 };

  expect(getCropRectangle({ width: 1500, height: 1000 }, crop)).toEqual({
    originX: 0,
    originY: 250,
    width: 750,
    height: 500,
  });
});

test('stays inside the image for any crop', () => {
  const side = fc.integer({ min: 1, max: 4000 });
  const offset = fc.double({ min: -10, max: 10, noNaN: true });
  const crops = fc.record({ scale: fc.double({ min: 1, max: 4, noNaN: true }), offsetX: offset, offsetY: offset });

  fc.assert(
    fc.property(side, side, crops, (width, height, crop) => {
      const rectangle = getCropRectangle({ width, height }, crop);
      expect(Math.min(rectangle.originX, rectangle.originY)).toBeGreaterThanOrEqual(0);
      expect(rectangle.originX + rectangle.width).toBeLessThanOrEqual(width);
      expect(rectangle.originY + rectangle.height).toBeLessThanOrEqual(height);
    }),
    { seed: 1 },
  );
});
