import { editDetails } from './editDetails';

export const NEAR_PARTHENON = { lat: 37.97172, lon: 23.72595, accuracy: 14 };

/** Replaces the museum's points with pointCount points that are spread evenly over its ground floor. */
export function fillGroundFloor(page, pointCount) {
  const goldenRatio = (1 + Math.sqrt(5)) / 2;
  return editDetails(page, (details) => {
    const [template] = details.points;
    details.tours = [];
    details.points = Array.from({ length: pointCount }, (_, index) => ({
      ...template,
      id: `exhibit-${index + 1}`,
      code: index + 1,
      titles: { en: `Exhibit ${index + 1}` },
      x: 0.06 + 0.88 * ((index * goldenRatio) % 1),
      y: 0.1 + (0.7 * index) / pointCount,
    }));
  });
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Resolves once the drawing has stopped moving and its markers have been regrouped. */
export async function waitUntilSettled(page) {
  const readBox = async () => JSON.stringify(await page.getByTestId('drawing').boundingBox());
  let previousBox;
  for (let box = await readBox(); box !== previousBox; box = await readBox()) {
    previousBox = box;
    await page.waitForTimeout(400);
  }
}

/** Moves fingers on the screen. Each of paths is [start, end], as { x, y }. */
export async function moveFingers(page, paths, stepCount = 10) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (progress) =>
    paths.map(([start, end], id) => ({
      id,
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  for (let step = 1; step <= stepCount; step += 1)
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / stepCount),
    });
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
