/** The tour's points in its own order, each once. */
export function getTourPoints(tour, details) {
  return [...new Set(tour.pointCodes)].map((code) => details.pointsByCode.get(code)).filter(Boolean);
}
