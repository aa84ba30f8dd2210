import { LatitudeSchema, LongitudeSchema } from '@meandros/protocol';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';
import { InputError } from '../../../common/errors.js';
import { formatNumber } from '../../../common/format.js';
import { isSwapped, roundCoordinate } from './coordinates.js';

// The boundary is part of the catalogue, which every phone fetches.
const MAX_VERTEX_COUNT = 5000;
const RingSchema = v.pipe(v.array(v.tuple([LongitudeSchema, LatitudeSchema])), v.minLength(3));

function listOuterRings(geoJson) {
  switch (geoJson?.type) {
    case 'FeatureCollection':
      return geoJson.features.flatMap(listOuterRings);
    case 'Feature':
      return listOuterRings(geoJson.geometry);
    case 'GeometryCollection':
      return geoJson.geometries.flatMap(listOuterRings);
    case 'MultiPolygon':
      return geoJson.coordinates.map(([outerRing]) => outerRing);
    case 'Polygon':
      return [geoJson.coordinates[0]];
    default:
      return [];
  }
}

/** The shoelace formula, in square degrees. */
function getRingArea(ring) {
  const doubledArea = ring.reduce((sum, [lon, lat], index) => {
    const [previousLon, previousLat] = ring.at(index - 1);
    return sum + previousLon * lat - lon * previousLat;
  }, 0);
  return Math.abs(doubledArea) / 2;
}

function readRings(file) {
  try {
    return listOuterRings(JSON.parse(new TextDecoder().decode(readFileSync(file.absolutePath))));
  } catch {
    throw new InputError(`${file.relativePath} is not valid GeoJSON.`);
  }
}

/** Returns the largest polygon of a GeoJSON file as [[lat, lon], ...]. */
export function readBoundary(file) {
  const rings = readRings(file);
  if (rings.length === 0 || !rings.every((ring) => v.is(RingSchema, ring))) {
    throw new InputError(`${file.relativePath} must hold a polygon in longitude and latitude (WGS 84).`);
  }

  const [ring] = rings.sort((first, second) => getRingArea(second) - getRingArea(first));
  if (ring.length > MAX_VERTEX_COUNT) {
    throw new InputError(
      `${file.relativePath} has ${formatNumber(ring.length)} vertices. The limit is ${formatNumber(MAX_VERTEX_COUNT)}.`,
    );
  }
  if (isSwapped({ lon: ring[0][0], lat: ring[0][1] })) {
    throw new InputError(`The coordinates in ${file.relativePath} are swapped. GeoJSON lists longitude first.`);
  }
  return ring.map(([lon, lat]) => [roundCoordinate(lat), roundCoordinate(lon)]);
}
