import { offsetNorth } from '../../../../test/fixtures/offsetNorth';
import { findNearbyPoints, getDistanceMeters } from './distances';

const POSITION = { lat: 37.9715, lon: 23.7267 };
const createPoint = (code, northMeters) => ({ code, ...offsetNorth(POSITION, northMeters) });
const findCodes = (...args) => findNearbyPoints(...args).map(({ point }) => point.code);

test.each([
  // Rosetta Code, "Haversine formula", for a radius of 6,371 km.
  ['Nashville to Los Angeles', { lat: 36.12, lon: -86.67 }, { lat: 33.94, lon: -118.4 }, 2886.444],
  // The example of the Python package "haversine" is 392.2172595594006 km, for a radius of 6,371.0088 km.
  ['Lyon to Paris', { lat: 45.7597, lon: 4.8422 }, { lat: 48.8567, lon: 2.3508 }, 392.217],
  ['half the equator', { lat: 0, lon: 0 }, { lat: 0, lon: 180 }, 6371 * Math.PI],
])('measures %s to the metre', (title, from, to, expectedKilometers) => {
  expect(getDistanceMeters(from, to) / 1000).toBeCloseTo(expectedKilometers, 3);
});

test('lists the nearest point first', () => {
  expect(findCodes([createPoint(1, 140), createPoint(2, -20), createPoint(3, 90)], POSITION)).toEqual([2, 3, 1]);
});

test('ends at 150 m', () => {
  expect(findCodes([createPoint(1, 149.9), createPoint(2, 150.1)], POSITION)).toEqual([1]);
});

test('includes a point that is exactly on the radius', () => {
  const point = createPoint(1, 150);

  expect(findCodes([point], POSITION, getDistanceMeters(POSITION, point))).toEqual([1]);
});

test('skips a point without coordinates', () => {
  expect(findCodes([{ code: 1 }], POSITION, Infinity)).toEqual([]);
});
