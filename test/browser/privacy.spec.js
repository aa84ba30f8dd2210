import { ACROPOLIS, expect, test } from './support/fixtures';
import { composePostcard, savePostcard } from './support/postcardSteps';

const CONTENT_PATH_PATTERN =
  /^\/content\/(catalogue\.json|sites\/[a-z-]+\/([a-z]+\/manifest\.json|files\/[0-9a-f]{32}\.\w+))$/;
// The preview's own page, script and fonts, which a phone has in the app.
const BUNDLE_PATH_PATTERN = /^\/($|_expo\/|assets\/|favicon)/;
const STANDARD_HEADER_PATTERN =
  /^(accept.*|cache-control|pragma|connection|host|if-.*|range|user-agent|sec-.*|origin|referer|upgrade-insecure-requests)$/;

test('a whole visit requests only static content, with no identifier, cookie or position', async ({
  app,
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request));

  await app.open('/', { language: null });
  await app.press('English');
  await app.press(/^Acropolis of Athens/);
  await app.press(/^Download/);
  await expect(app.getByText(/Ready offline/)).toBeVisible();
  await app.control('setPosition', { lat: 37.97165, lon: 23.7262, accuracy: 8 });
  await app.pressTab('Map');
  await expect(app.getByText('Nearby')).toBeVisible();
  await app.pressTab('Scan');
  await app.control('scanQrCode', `guide:${ACROPOLIS}:12`);
  await app.press('Add to favourites');
  await app.press('Make postcard');
  await composePostcard(app, { caption: 'Hello' });
  await savePostcard(app);

  const urls = requests.map((request) => new URL(request.url()));
  const headerNames = requests.flatMap((request) => Object.keys(request.headers()));
  expect(urls.filter(({ pathname }) => CONTENT_PATH_PATTERN.test(pathname)).length).toBeGreaterThan(14);
  expect(urls.filter(({ origin, search }) => origin !== baseURL || search !== '')).toEqual([]);
  expect(
    urls.filter(({ pathname }) => !CONTENT_PATH_PATTERN.test(pathname) && !BUNDLE_PATH_PATTERN.test(pathname)),
  ).toEqual([]);
  expect(requests.filter((request) => request.method() !== 'GET')).toEqual([]);
  expect(headerNames.filter((name) => !STANDARD_HEADER_PATTERN.test(name))).toEqual([]);
  expect(await page.context().cookies()).toEqual([]);
});
