import * as fc from 'fast-check';
import { getInstalledFilePath } from '../../../frontend/src/features/downloads/installedPaths';
import * as faults from '../faults';
import { listPackageKeys } from './inspectDisk';
import { waitUntil } from './waitUntil';

export const SLUGS = ['delphi', 'olympia'];

const FAULTS = {
  dropConnection: faults.dropConnection,
  truncateBody: faults.truncateBody,
  corruptBody: faults.corruptBody,
  ignoreRange: faults.ignoreRange,
  signInPage: faults.replyWithSignInPage,
  slowReply: faults.delayReply(5),
  status404: faults.replyWithStatus(404),
  status416: faults.replyWithStatus(416),
  status500: faults.replyWithStatus(500),
};

/** Waits for requestCount more requests, or until nothing can make one. */
function advance({ app }, { count: requestCount }) {
  const targetCount = app.server.requests.length + requestCount;
  const isIdle = () =>
    app.killSwitch.isKilled() ||
    !app.controls.getState().isAppActive ||
    app.downloads.getState().activeTransferId === null;
  return waitUntil(() => app.server.requests.length >= targetCount || isIdle());
}

async function deleteFileAndRelaunch({ app, history, lostPaths }, { slug, count }) {
  const installed = app.downloads.getState().installed[slug];
  if (!installed) return;
  app.killSwitch.kill();
  const fileKeys = listPackageKeys(history.getVersion(installed.site), installed.languages);
  const path = getInstalledFilePath(slug, fileKeys[count % fileKeys.length]);
  lostPaths.add(path);
  await app.device.adapters.fileStorage.remove(path);
  await app.relaunch();
}

// The visitor's actions are not awaited, so that they overlap with each other and with the faults.
const STEPS = {
  download: { weight: 6, run: ({ app }, { slug }) => void app.downloads.download(slug) },
  updateAll: { weight: 2, run: ({ app }) => void app.downloads.updateAll() },
  cancel: { weight: 1, run: ({ app }, { slug }) => void app.downloads.cancel(slug) },
  remove: { weight: 1, run: ({ app }, { slug }) => void app.downloads.remove(slug) },
  allowCellular: { weight: 1, run: ({ app }, { slug }) => void app.downloads.allowCellular(slug) },
  setLanguage: { weight: 1, run: ({ app }, { language }) => void app.preferences.update({ language }) },
  refreshCatalogue: { weight: 1, run: ({ app }) => void app.catalogue.refresh() },
  advance: { weight: 6, run: advance },
  settle: { weight: 4, run: (context) => advance(context, { count: Infinity }) },
  publish: {
    weight: 4,
    run: ({ app, history }, { slug, prune }) => app.server.publish(history.revise(slug), { prune }),
  },
  addFault: {
    weight: 5,
    run: ({ app }, { urlPart, fault, faultCount }) =>
      app.server.addFault(urlPart, FAULTS[fault], { count: faultCount }),
  },
  setNetworkType: { weight: 2, run: ({ app }, { networkType }) => app.controls.setState({ networkType }) },
  setAppActive: { weight: 1, run: ({ app }, { isAppActive }) => app.controls.setState({ isAppActive }) },
  setDiskFull: {
    weight: 1,
    run: ({ app }, { isDiskFull }) => app.controls.setState({ freeSpaceBytes: isDiskFull ? 0 : 1e9 }),
  },
  killAfterWrites: { weight: 3, run: ({ app }, { count }) => app.killSwitch.killAfterWrites(count) },
  relaunch: { weight: 1, run: ({ app }) => app.relaunch() },
  deleteFileAndRelaunch: { weight: 1, run: deleteFileAndRelaunch },
};

export const stepArbitrary = fc.record({
  name: fc.oneof(...Object.entries(STEPS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) }))),
  slug: fc.constantFrom(...SLUGS),
  language: fc.constantFrom('en', 'fr', 'gsl'),
  networkType: fc.constantFrom('wifi', 'wifi', 'cellular', 'none'),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  urlPart: fc.constantFrom('/files/', '/files/', '.m4a', 'manifest.json'),
  faultCount: fc.integer({ min: 1, max: 8 }),
  count: fc.integer({ min: 1, max: 40 }),
  prune: fc.boolean(),
  isAppActive: fc.boolean(),
  isDiskFull: fc.boolean(),
});

/** context is { app, history, lostPaths }. A process that the step killed is launched again. */
export async function runStep(context, step) {
  await STEPS[step.name].run(context, step);
  if (context.app.killSwitch.isKilled()) await context.app.relaunch();
}
