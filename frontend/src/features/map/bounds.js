import { getDistanceMeters } from './distances';

/** The position of { lat, lon } on a north-up image of bounds, as fractions from its top left corner. */
export function projectToBounds({ lat, lon }, [minLat, minLon, maxLat, maxLon]) {
  return { x: (lon - minLon) / (maxLon - minLon), y: (maxLat - lat) / (maxLat - minLat) };
}

export function isInsideBounds({ lat, lon }, [minLat, minLon, maxLat, maxLon]) {
  return lat >= minLat && lat <= maxLat && lon >= minLon && lon <= maxLon;
}

export function getBoundsSizeMeters([minLat, minLon, maxLat, maxLon]) {
  const lat = (minLat + maxLat) / 2;
  return {
    width: getDistanceMeters({ lat, lon: minLon }, { lat, lon: maxLon }),
    height: getDistanceMeters({ lat: minLat, lon: minLon }, { lat: maxLat, lon: minLon }),
  };
}

/** The site's outline as [[lat, lon], ...]; the corners of its bounds when none was published. */
export function getBoundary({ boundary, bounds: [minLat, minLon, maxLat, maxLon] }) {
  return (
    boundary ?? [
      [minLat, minLon],
      [minLat, maxLon],
      [maxLat, maxLon],
      [maxLat, minLon],
    ]
  );
}
