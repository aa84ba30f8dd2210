/** Sorts points by code and floors by order, and adds pointsByCode. */
export function indexDetails({ points, floors, tours, images }) {
  return {
    points: [...points].sort((first, second) => first.code - second.code),
    pointsByCode: new Map(points.map((point) => [point.code, point])),
    floors: [...floors].sort((first, second) => first.order - second.order),
    tours,
    images,
  };
}
