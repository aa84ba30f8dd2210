import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, startScenario } from '../../../../test/support/downloads';
import { sendReply } from '../../../../test/support/faults';
import { FREE_SPACE_MARGIN_BYTES } from './freeSpace';

const version1 = buildSite({ contentVersion: 1, points: [{ code: 1 }] });
const version2 = buildSite({ contentVersion: 2, points: [{ code: 1, hasVideo: true }] });
const audioKey = version1.details.points[0].audioKeys.en;
const { videoKey } = version2.details.points[0];

function fillDiskOnRequest(app, urlPart) {
  app.server.addFault(urlPart, (response, reply) => {
    app.controls.setState({ freeSpaceBytes: 0 });
    sendReply(response, reply);
  });
}

test('too little fails before any file is fetched, and says how much is lacking', async () => {
  const app = await startScenario({ sites: [version1] });
  app.controls.setState({ freeSpaceBytes: 1000 });

  await app.download('delphi', 'failed');

  const shortfallBytes = version1.site.packageSizeBytesByLanguage.en + FREE_SPACE_MARGIN_BYTES - 1000;
  expect(app.getRecord('delphi')).toMatchObject({ error: 'insufficient_space', shortfallBytes });
  expect(app.takeRequestedKeys()).toEqual([]);
});

test('freeing the stated amount is enough', async () => {
  const app = await startScenario({ sites: [version1] });
  app.controls.setState({ freeSpaceBytes: 1000 });
  await app.download('delphi', 'failed');

  app.controls.setState({ freeSpaceBytes: 1000 + app.getRecord('delphi').shortfallBytes });
  await app.download('delphi');

  expect(findDamagedKeys(app.device, version1)).toEqual([]);
});

test('a disk that fills during a download is not retried', async () => {
  const app = await startScenario({ sites: [version1] });
  fillDiskOnRequest(app, audioKey);

  await app.download('delphi', 'failed');

  expect(app.getRecord('delphi').error).toBe('insufficient_space');
  expect(app.listRequests(audioKey)).toHaveLength(1);
});

test('a disk that fills during Update all leaves every old version whole', async () => {
  const olympia = buildSite({ slug: 'olympia' });
  const app = await startScenario({ sites: [version1, olympia] });
  await app.download('delphi');
  await app.download('olympia');
  await app.publish([version2, buildSite({ slug: 'olympia', contentVersion: 2, points: [{ code: 7 }] })]);
  fillDiskOnRequest(app, videoKey);

  await app.downloads.updateAll();
  await app.waitForState('olympia', 'failed');

  const expectedRecord = { error: 'insufficient_space', isInstalled: true, contentVersion: 1 };
  expect([app.getRecord('delphi'), app.getRecord('olympia')]).toMatchObject([expectedRecord, expectedRecord]);
  expect([...findDamagedKeys(app.device, version1), ...findDamagedKeys(app.device, olympia)]).toEqual([]);
});
