import { parseLatitude, parseLongitude } from './cellParsers.js';
import { BOUNDS_COLUMNS } from './tables.js';

const GREECE_BOUNDS = [34, 19, 42, 30];
const METERS_PER_DEGREE = 111_195;
const MIN_BOUNDS_SIDE_METERS = 200;
const BOUNDS_MARGIN_FACTOR = 1.1;
const MAX_POINT_OFFSET_METERS = 25_000;
const COORDINATE_PRECISION = 1e6;

function containsPosition([minLat, minLon, maxLat, maxLon], { lat, lon }) {
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}

function createBoundsAround({ lat, lon }, halfSideMeters) {
  const latOffset = halfSideMeters / METERS_PER_DEGREE;
  const lonOffset = latOffset / Math.cos((lat * Math.PI) / 180);
  return [lat - latOffset, lon - lonOffset, lat + latOffset, lon + lonOffset];
}

export function isSwapped({ lat, lon }, expectedBounds = GREECE_BOUNDS) {
  return !containsPosition(expectedBounds, { lat, lon }) && containsPosition(expectedBounds, { lat: lon, lon: lat });
}

function readPosition(row, [latColumn, lonColumn], expectedBounds) {
  const position = { lat: row.read(latColumn, parseLatitude), lon: row.read(lonColumn, parseLongitude) };
  if (position.lat === undefined || position.lon === undefined) return undefined;
  if (!isSwapped(position, expectedBounds)) return position;

  row.addProblem(latColumn, `${latColumn} ${position.lat} and ${lonColumn} ${position.lon} are swapped.`);
  return undefined;
}

export function readSitePosition(row) {
  return readPosition(row, ['lat', 'lon']);
}

export function readSiteBounds(row) {
  row.requireTogether(BOUNDS_COLUMNS);
  if (row.has('overlay_image') && !BOUNDS_COLUMNS.some((column) => row.has(column))) {
    row.addProblem('min_lat', `An overlay needs the bounds that it covers: ${BOUNDS_COLUMNS.join(', ')}.`);
  }

  const min = readPosition(row, ['min_lat', 'min_lon']);
  const max = readPosition(row, ['max_lat', 'max_lon']);
  if (!min || !max) return undefined;

  const invertedAxes = ['lat', 'lon'].filter((axis) => min[axis] >= max[axis]);
  for (const axis of invertedAxes) {
    row.addProblem(`min_${axis}`, `min_${axis} ${min[axis]} must be less than max_${axis} ${max[axis]}.`);
  }
  return invertedAxes.length === 0 ? [min.lat, min.lon, max.lat, max.lon] : undefined;
}

/** Without declared bounds, a point must be near its site, so that one mistyped digit cannot stretch the map. */
export function readPointPosition(row, site) {
  row.requireTogether(['lat', 'lon']);
  const allowedBounds = site.bounds ?? (site.position && createBoundsAround(site.position, MAX_POINT_OFFSET_METERS));
  const position = readPosition(row, ['lat', 'lon'], allowedBounds);
  if (!position || !allowedBounds || containsPosition(allowedBounds, position)) return position;

  const column = position.lat < allowedBounds[0] || position.lat > allowedBounds[2] ? 'lat' : 'lon';
  const reason = site.bounds
    ? `outside the site's bounds (${site.bounds.join(', ')})`
    : `more than ${MAX_POINT_OFFSET_METERS / 1000} km from the site`;
  row.addProblem(column, `The position ${position.lat}, ${position.lon} is ${reason}.`);
  return undefined;
}

export function roundCoordinate(degrees) {
  return Math.round(degrees * COORDINATE_PRECISION) / COORDINATE_PRECISION;
}

/** Returns bounds around all positions, with a margin, at least MIN_BOUNDS_SIDE_METERS a side. */
export function computeBounds(positions) {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [minLat, minLon, maxLat, maxLon] = [Math.min(...lats), Math.min(...lons), Math.max(...lats), Math.max(...lons)];
  const center = { lat: (minLat + maxLat) / 2, lon: (minLon + maxLon) / 2 };
  const [, , smallestMaxLat, smallestMaxLon] = createBoundsAround(center, MIN_BOUNDS_SIDE_METERS / 2);
  const latOffset = (Math.max(maxLat, smallestMaxLat) - center.lat) * BOUNDS_MARGIN_FACTOR;
  const lonOffset = (Math.max(maxLon, smallestMaxLon) - center.lon) * BOUNDS_MARGIN_FACTOR;
  return [center.lat - latOffset, center.lon - lonOffset, center.lat + latOffset, center.lon + lonOffset].map(
    roundCoordinate,
  );
}
