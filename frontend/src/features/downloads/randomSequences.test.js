import * as fc from 'fast-check';
import { buildSite } from '../../../../test/fixtures';
import { findDamagedKeys, listExpectedPaths, waitUntil } from '../../../../test/support/downloads';
import { createScenario } from '../../../../test/support/downloads/createScenario';
import { runStep, SLUGS, stepArbitrary } from '../../../../test/support/downloads/randomSteps';
import { isTransferPending } from './downloadRecord';
import { getInstalledFilePath } from './installedPaths';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 200);
const SEED = Number(process.env.SEQUENCE_SEED ?? 20260514);
const TIMEOUT_MS = SEQUENCE_COUNT * 2000;

// Each version replaces one point's media. Odd and even versions alternate, so old files come back into use.
function buildVersion(slug, contentVersion) {
  const points = [
    { code: 1, imageCount: 0, texts: { en: `Text of version ${contentVersion}` } },
    { code: 2, imageCount: 0, audioBytes: 700, mediaRevision: contentVersion % 2 },
  ];
  return buildSite({ slug, contentVersion, points });
}

function createHistory() {
  const versionsBySlug = new Map(SLUGS.map((slug) => [slug, [buildVersion(slug, 1)]]));
  const listLatest = () => [...versionsBySlug.values()].map((versions) => versions.at(-1));
  return {
    listLatest,
    getVersion: ({ slug, contentVersion }) => versionsBySlug.get(slug)[contentVersion - 1],
    revise(slug) {
      const versions = versionsBySlug.get(slug);
      versions.push(buildVersion(slug, versions.length + 1));
      return listLatest();
    },
  };
}

/** A ready site has every file. In any other state it lacks only files that a step deleted directly from the disk. */
function assertPackagesAreWhole({ app, history, lostPaths }) {
  for (const { site, languages } of Object.values(app.downloads.getState().installed)) {
    const damagedKeys = findDamagedKeys(app.device, history.getVersion(site), languages);
    const isExcused = (fileKey) =>
      app.getState(site.slug) !== 'ready' && lostPaths.has(getInstalledFilePath(site.slug, fileKey));
    expect(damagedKeys.filter((fileKey) => !isExcused(fileKey))).toEqual([]);
  }
}

async function assertPendingTransfersFinish({ app }) {
  app.killSwitch.kill();
  app.server.clearFaults();
  app.controls.setState({ networkType: 'wifi', freeSpaceBytes: 1e9, isAppActive: true });
  await app.relaunch({ start: false });
  const pendingSlugs = Object.keys(app.downloads.getState().records).filter((slug) =>
    isTransferPending(app.getRecord(slug)),
  );

  await app.downloads.start();
  await waitUntil(() => !pendingSlugs.some((slug) => isTransferPending(app.getRecord(slug))));
  await app.waitForIdle();
  expect(pendingSlugs.map((slug) => app.downloads.getState().transfers[slug]).filter(Boolean)).toEqual([]);
}

/** Only a failed transfer may hold files beyond the installed packages; it keeps them for Retry. */
function assertNoOrphans({ app, history }) {
  const { installed, transfers } = app.downloads.getState();
  const expectedPaths = Object.values(installed).flatMap((record) =>
    listExpectedPaths(history.getVersion(record.site), record),
  );
  const isOrphan = (path) => !expectedPaths.includes(path) && !transfers[path.split('/')[1]];
  expect(app.device.listFiles().filter(isOrphan)).toEqual([]);
}

async function assertDeleteLeavesNoFile({ app }) {
  await Promise.all(SLUGS.map((slug) => app.downloads.remove(slug)));
  expect(app.device.listFiles()).toEqual([]);
}

async function runSequence(steps) {
  const history = createHistory();
  const app = await createScenario({ sites: history.listLatest(), limits: { segmentBytes: 300 } });
  const context = { app, history, lostPaths: new Set() };
  try {
    for (const step of steps) {
      await runStep(context, step);
      assertPackagesAreWhole(context);
    }
    await assertPendingTransfersFinish(context);
    assertPackagesAreWhole(context);
    assertNoOrphans(context);
    await assertDeleteLeavesNoFile(context);
  } finally {
    await app.close();
  }
}

test(
  'after any sequence of actions, faults and kills, a ready site matches its manifest and Delete leaves no file',
  async () => {
    const sequenceArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });

    await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
      unbiased: true,
    });
  },
  TIMEOUT_MS,
);
