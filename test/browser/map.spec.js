import { readFileSync } from 'node:fs';
import { normalizeSvg } from '@meandros/backend/src/modules/publishing/plans/normalizeSvg.js';
import { editDetails } from './support/editDetails';
import { ACROPOLIS, expect, MUSEUM, test } from './support/fixtures';
import { fillGroundFloor, getCenter, moveFingers, waitUntilSettled } from './support/mapSteps';

const MAP_URL = `/site/${ACROPOLIS}/map`;
const PLAN_URL = `/site/${MUSEUM}/map`;
const MARKER_FRACTIONS = { x: 0.4, y: 0.55 };

test.use({ hasTouch: true });

const getDrawingBox = (page) => page.getByTestId('drawing').boundingBox();
const getMarker = (page, name) => page.getByTestId('zoom-canvas').getByRole('button', { name });

async function getMarkerErrorPixels(page) {
  await waitUntilSettled(page);
  const { x, y, width, height } = await getDrawingBox(page);
  const center = await getCenter(getMarker(page, /^1 · /));
  return Math.hypot(center.x - x - MARKER_FRACTIONS.x * width, center.y - y - MARKER_FRACTIONS.y * height);
}

async function openWithOneMarker({ app, page }, url) {
  const { sites } = await (await page.request.get('/content/catalogue.json')).json();
  const [minLat, minLon, maxLat, maxLon] = sites.find(({ slug }) => slug === ACROPOLIS).bounds;
  const lat = maxLat - MARKER_FRACTIONS.y * (maxLat - minLat);
  const lon = minLon + MARKER_FRACTIONS.x * (maxLon - minLon);
  await editDetails(page, (details) => {
    details.points = [{ ...details.points.find(({ code }) => code === 1), ...MARKER_FRACTIONS, lat, lon }];
  });
  await app.open(url);
  await waitUntilSettled(page);
}

for (const [name, url] of [
  ['overlay', MAP_URL],
  ['plan', PLAN_URL],
]) {
  test(`a marker on the ${name} is within 2 px of its position, zoomed and not`, async ({ app, page }) => {
    await openWithOneMarker({ app, page }, url);
    await app.press('Zoom out');
    expect(await getMarkerErrorPixels(page)).toBeLessThan(2);

    const initialBox = await getDrawingBox(page);
    await app.press('Zoom in');

    expect(await getMarkerErrorPixels(page)).toBeLessThan(2);
    expect((await getDrawingBox(page)).width).toBeCloseTo(2 * initialBox.width, 0);
  });
}

test.describe('gestures', () => {
  test.beforeEach(({ app, page }) => openWithOneMarker({ app, page }, PLAN_URL));

  test('a pinch zooms the plan, and its marker keeps its size', async ({ page }) => {
    const initialBox = await getDrawingBox(page);
    const initialMarkerBox = await getMarker(page, /^1 · /).boundingBox();

    await moveFingers(page, [
      [
        { x: 195, y: 380 },
        { x: 195, y: 280 },
      ],
      [
        { x: 195, y: 480 },
        { x: 195, y: 580 },
      ],
    ]);
    await waitUntilSettled(page);

    expect((await getDrawingBox(page)).width).toBeGreaterThan(1.5 * initialBox.width);
    expect((await getMarker(page, /^1 · /).boundingBox()).width).toBeCloseTo(initialMarkerBox.width, 0);
  });

  test('a double tap doubles the size of the plan', async ({ page }) => {
    const initialBox = await getDrawingBox(page);

    await page.mouse.dblclick(280, 330, { delay: 20 });
    await waitUntilSettled(page);

    expect((await getDrawingBox(page)).width).toBeCloseTo(2 * initialBox.width, 0);
  });

  test('a drag that starts on a marker pans the plan and opens nothing', async ({ app, page }) => {
    await app.press('Zoom in');
    await waitUntilSettled(page);
    const start = await getCenter(getMarker(page, /^1 · /));

    await moveFingers(page, [[start, { x: start.x + 100, y: start.y }]]);
    await waitUntilSettled(page);

    expect((await getCenter(getMarker(page, /^1 · /))).x).toBeGreaterThan(start.x + 50);
    await expect(page).toHaveURL(PLAN_URL);
  });

  test('a mouse drag that starts on a marker opens nothing', async ({ app, page }) => {
    await app.press('Zoom in');
    await waitUntilSettled(page);
    const start = await getCenter(getMarker(page, /^1 · /));

    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x + 60, start.y, { steps: 20 });
    await page.mouse.up();
    await waitUntilSettled(page);

    await expect(page).toHaveURL(PLAN_URL);
  });
});

test('every point of a 200-point floor is in a marker that a touch reaches', async ({ app, page }) => {
  await fillGroundFloor(page, 200);
  await app.open(PLAN_URL);
  await waitUntilSettled(page);

  const reachableLabels = await getMarker(page).evaluateAll((markers) =>
    markers
      .filter((marker) => {
        const { x, y, width, height } = marker.getBoundingClientRect();
        return marker.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      })
      .map((marker) => marker.ariaLabel),
  );

  const codes = reachableLabels.flatMap((label) =>
    label
      .replace(/^\d+ points · /, '')
      .split(' · ')[0]
      .split(', '),
  );
  expect(new Set(codes).size).toBe(200);
});

test('"Show on plan" centres the point each time that it is pressed', async ({ app, page }) => {
  await openWithOneMarker({ app, page }, PLAN_URL);

  for (let round = 0; round < 2; round += 1) {
    await getMarker(page, /^1 · /).click();
    await app.press('Show on plan');
    await waitUntilSettled(page);

    const markerCenter = await getCenter(getMarker(page, /^1 · /));
    const canvasCenter = await getCenter(page.getByTestId('zoom-canvas'));
    expect(Math.hypot(markerCenter.x - canvasCenter.x, markerCenter.y - canvasCenter.y)).toBeLessThan(2);

    await app.press('Zoom out');
    await waitUntilSettled(page);
  }
});

test('a plan styled with CSS classes keeps its colours', async ({ app, page }) => {
  const publishedPlan = normalizeSvg(readFileSync('backend/test/fixtures/illustrator.svg', 'utf8'));
  await page.route('**/files/*.svg', (route) => route.fulfill({ body: publishedPlan }));

  await app.open(PLAN_URL);

  await expect(page.getByTestId('drawing').locator('rect[x="110"]')).toHaveCSS('fill', 'rgb(237, 28, 36)');
});

test('a code shown just before the scanner opens leads to its point, and Back to its site', async ({ app, page }) => {
  await app.open(`/site/${ACROPOLIS}/keypad`);
  await app.control('scanQrCode', `guide:${MUSEUM}:1`);
  await app.press('QR');
  await app.press('Switch');
  await expect(app.getByRole('heading', 'Mask of Agamemnon')).toBeVisible();

  await app.press('Back');
  await app.pressTab('Plan');

  await expect(page).toHaveURL(PLAN_URL);
  await expect(app.getByRole('radio', 'Ground floor')).toBeVisible();
});
