import { buildCatalogue, buildSite } from '../../../../test/fixtures';
import { startScenario, waitUntil } from '../../../../test/support/downloads';
import * as faults from '../../../../test/support/faults';

const delphi = buildSite({ slug: 'delphi' });
const olympia = buildSite({ slug: 'olympia' });

const listSlugs = (app) => app.catalogue.getState().sites.map((site) => site.slug);

const CATALOGUE_FAULTS = [
  ['a sign-in page with status 200', faults.replyWithSignInPage],
  ['a truncated body', faults.truncateBody],
  ['a body that outlasts the timeout', faults.stallBody],
  ['no answer', faults.neverReply],
  ['status 503', faults.replyWithStatus(503)],
  [
    'an unknown schemaVersion',
    faults.replyWithBody(JSON.stringify({ ...buildCatalogue([]), version: 9, schemaVersion: 2 })),
  ],
];

test.each(CATALOGUE_FAULTS)('keeps the cached sites after %s', async (_, fault) => {
  const app = await startScenario({ sites: [delphi], timeoutMs: 1000 });
  app.server.addFault('catalogue.json', fault);

  await app.publish([olympia]);

  expect(app.catalogue.getState()).toMatchObject({ sites: [delphi.site], hasCache: true, refreshStatus: 'failed' });
});

test('has no cache when the first fetch fails', async () => {
  const app = await startScenario({});
  app.server.addFault('catalogue.json', faults.replyWithSignInPage);

  await app.catalogue.refresh();

  expect(app.catalogue.getState()).toMatchObject({ sites: [], hasCache: false, refreshStatus: 'failed' });
});

test('hydrates from the cache without a request', async () => {
  const app = await startScenario({ sites: [delphi, olympia] });
  app.server.requests.length = 0;

  await app.relaunch();

  expect(app.catalogue.getState()).toMatchObject({
    sites: [delphi.site, olympia.site],
    attribution: { en: 'Test content' },
  });
  expect(app.server.requests).toEqual([]);
});

test('keeps the newer catalogue when an older one arrives after it', async () => {
  const app = await startScenario({});
  const { fault, release } = faults.createReplyGate();
  app.server.addFault('catalogue.json', fault, { count: 1 });
  const olderRefresh = app.publish([delphi]);
  await waitUntil(() => app.server.requests.length === 1);

  await app.publish([delphi, olympia]);
  release();
  await olderRefresh;

  expect(listSlugs(app)).toEqual(['delphi', 'olympia']);
});

test('skips an invalid site and keeps the others', async () => {
  const app = await startScenario({});

  await app.publish([buildSite({ slug: 'delphi', type: 'temple' }), olympia]);

  expect(listSlugs(app)).toEqual(['olympia']);
});

test('keeps the object of a site that did not change', async () => {
  const app = await startScenario({ sites: [delphi, olympia] });
  const [cachedDelphi] = app.catalogue.getState().sites;

  await app.publish([delphi, buildSite({ slug: 'olympia', contentVersion: 2 })]);

  expect(app.catalogue.getState().sites[0]).toBe(cachedDelphi);
});

test('writes only the entry of the site that changed', async () => {
  const app = await startScenario({ sites: [delphi, olympia] });
  const multiSet = jest.spyOn(app.device.adapters.keyValueStorage, 'multiSet');
  await app.relaunch();

  await app.publish([delphi, buildSite({ slug: 'olympia', contentVersion: 2 })]);

  expect(multiSet.mock.calls).toEqual([[[['catalogue/v1/sites/olympia', expect.any(String)]]]]);
});

test('removes the entry of a withdrawn site', async () => {
  const app = await startScenario({ sites: [delphi, olympia] });

  await app.publish([olympia]);

  expect(await app.device.adapters.keyValueStorage.getItem('catalogue/v1/sites/delphi')).toBeNull();
});

test('treats an unreadable cache as absent, and the next refresh repairs it', async () => {
  const app = await startScenario({ sites: [delphi] });
  await app.device.adapters.keyValueStorage.setItem('catalogue/v1/sites/delphi', '{"slug":');

  await app.relaunch();
  expect(app.catalogue.getState().hasCache).toBe(false);

  await app.catalogue.refresh();
  await app.relaunch();
  expect(listSlugs(app)).toEqual(['delphi']);
});

test('refreshes when the app returns to the foreground', async () => {
  const app = await startScenario({ sites: [delphi] });
  app.controls.setState({ isAppActive: false });
  app.server.publish([olympia]);

  app.controls.setState({ isAppActive: true });
  await waitUntil(() => app.catalogue.getState().refreshStatus === 'idle');

  expect(listSlugs(app)).toEqual(['olympia']);
});
