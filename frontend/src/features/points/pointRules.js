import { getLocalizedValue } from '@meandros/protocol';

export function hasCoordinates(point) {
  return point.lat !== undefined && point.lon !== undefined;
}

export function hasPlanPosition(point) {
  return point.floorId !== undefined && point.x !== undefined && point.y !== undefined;
}

/** 0 for a point without audio. */
export function getDurationSeconds(point, language) {
  return getLocalizedValue(point.audioDurationsSeconds, language) ?? 0;
}

export function getTotalDurationSeconds(points, language) {
  return points.reduce((total, point) => total + getDurationSeconds(point, language), 0);
}

/** The neighbours of point in points. There is no wrapping at either end. */
export function getAdjacentPoints(points, point) {
  const index = points.indexOf(point);
  return { previousPoint: points[index - 1], nextPoint: points[index + 1] };
}

/** The metadata of the point's first image, or undefined when it has none. */
export function getMainImage(point, details) {
  return details.images[point.imageKeys[0]];
}
