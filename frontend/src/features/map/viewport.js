import { clamp } from '../../common/clamp';
import { getSeparationScale, MARKER_SIZE } from './clusters';

export const MAX_SCALE = 6;
export const ZOOM_FACTOR = 2;
const FOCUS_SCALE = 2;
const MAX_OVERVIEW_SCALE = 2.5;

// A transform is { scale, translateX, translateY } around the centre of a drawing of the given size.
function centerOn({ x, y }, scale, size) {
  return { scale, translateX: (0.5 - x) * size.width * scale, translateY: (0.5 - y) * size.height * scale };
}

/** Centres target ({ x, y } in fractions). When it has a point, zooms until that point has a marker of its own. */
export function getFocusTransform(target, placements, size) {
  const scale = target.point ? getSeparationScale(target, placements, size) : FOCUS_SCALE;
  return centerOn(target, clamp(scale, FOCUS_SCALE, MAX_SCALE), size);
}

/** Zooms in by ZOOM_FACTOR. What lies under the tap ({ x, y } in the viewport) stays under it. */
export function getDoubleTapTransform({ scale, translateX, translateY }, tap, viewportSize) {
  const newScale = Math.min(scale * ZOOM_FACTOR, MAX_SCALE);
  const zoomAround = (offset, translation) => offset + ((translation - offset) * newScale) / scale;
  return {
    scale: newScale,
    translateX: zoomAround(tap.x - viewportSize.width / 2, translateX),
    translateY: zoomAround(tap.y - viewportSize.height / 2, translateY),
  };
}

/** The closest view that holds the markers of all placements. */
export function getOverviewTransform(placements, size, viewportSize) {
  const [horizontal, vertical] = ['x', 'y'].map((axis) => {
    const values = placements.map((placement) => placement[axis]);
    const [min, max] = [Math.min(...values), Math.max(...values)];
    return { center: (min + max) / 2, span: max - min };
  });
  const scale = Math.min(
    (viewportSize.width - 2 * MARKER_SIZE) / (horizontal.span * size.width),
    (viewportSize.height - MARKER_SIZE) / (vertical.span * size.height),
  );
  return centerOn({ x: horizontal.center, y: vertical.center }, clamp(scale, 1, MAX_OVERVIEW_SCALE), size);
}

/** The part of the drawing that is within margin of the viewport, as { x, y, width, height } in fractions. */
export function getVisibleRegion({ scale, translateX, translateY }, size, viewportSize, margin) {
  function getRange(translation, length, viewportLength) {
    const toFraction = (offset) => clamp(0.5 + (offset - translation) / (length * scale), 0, 1);
    const reach = viewportLength / 2 + margin;
    return [toFraction(-reach), toFraction(reach)];
  }
  const [left, right] = getRange(translateX, size.width, viewportSize.width);
  const [top, bottom] = getRange(translateY, size.height, viewportSize.height);
  return { x: left, y: top, width: right - left, height: bottom - top };
}
