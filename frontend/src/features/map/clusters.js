export const MARKER_SIZE = 44;

const getPixelDistance = (first, second, { width, height }) =>
  Math.hypot((first.x - second.x) * width, (first.y - second.y) * height);

/**
 * Groups the placements ({ point, x, y }, in fractions of size) whose markers would overlap, as [{ x, y, points }].
 * A cluster stays at its first placement, so no two clusters overlap.
 */
export function clusterPlacements(placements, size) {
  const clusters = [];
  for (const { point, x, y } of placements) {
    const cluster = clusters.find((candidate) => getPixelDistance(candidate, { x, y }, size) < MARKER_SIZE);
    if (cluster) cluster.points.push(point);
    else clusters.push({ x, y, points: [point] });
  }
  return clusters;
}

/** The factor by which size must grow for the marker of target to overlap no other. */
export function getSeparationScale(target, placements, size) {
  const distances = placements
    .filter(({ point }) => point !== target.point)
    .map((placement) => getPixelDistance(placement, target, size));
  return (MARKER_SIZE + 1) / Math.min(...distances);
}
