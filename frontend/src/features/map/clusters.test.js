import * as fc from 'fast-check';
import { clusterPlacements, getSeparationScale, MARKER_SIZE } from './clusters';

const SIZE = { width: 350, height: 430 };
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const placementsArbitrary = fc
  .array(fc.record({ x: fractionArbitrary, y: fractionArbitrary }), { maxLength: 200, size: 'max' })
  .map((positions) => positions.map((position, index) => ({ point: index, ...position })));

const assertProperty = (check) => fc.assert(fc.property(placementsArbitrary, check), { seed: 1, numRuns: 30 });

test('puts every point in exactly one cluster', () => {
  assertProperty((placements) => {
    const points = clusterPlacements(placements, SIZE).flatMap((cluster) => cluster.points);

    expect(points.sort((first, second) => first - second)).toEqual(placements.map(({ point }) => point));
  });
});

test('leaves no two clusters overlapping', () => {
  assertProperty((placements) => {
    const distances = clusterPlacements(placements, SIZE).flatMap((first, index, clusters) =>
      clusters.slice(index + 1).map(({ x, y }) => Math.hypot((first.x - x) * SIZE.width, (first.y - y) * SIZE.height)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(MARKER_SIZE);
  });
});

test('two close points get their own markers at the separation scale', () => {
  const placements = [
    { point: 1, x: 0.5, y: 0.5 },
    { point: 2, x: 0.53, y: 0.52 },
  ];

  const scale = getSeparationScale(placements[0], placements, SIZE);

  expect(clusterPlacements(placements, SIZE)).toHaveLength(1);
  expect(clusterPlacements(placements, { width: SIZE.width * scale, height: SIZE.height * scale })).toHaveLength(2);
});
