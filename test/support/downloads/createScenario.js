import { startFakeContentServer } from '../fakeContentServer';
import { createDevice } from './createDevice';
import { createKillSwitch } from './createKillSwitch';
import { launchServices } from './launchServices';
import { waitUntil } from './waitUntil';

const SHORT_TIMING = { retryDelaysMs: [1, 2, 4], progressIntervalMs: 1 };

/**
 * A server that publishes sites, a device, and the download services launched on it with a fresh catalogue.
 * The services of the current process are properties of the result, and relaunch() replaces them.
 */
export async function createScenario({ sites, timing, device = createDevice(), ...launchOptions }) {
  const server = await startFakeContentServer();
  const scenario = { server, device, controls: device.controls };

  const getRecord = (slug) => scenario.downloads.getState().records[slug];
  const getState = (slug) => getRecord(slug)?.state ?? 'none';

  function waitForState(slug, state) {
    return waitUntil(() => getState(slug) === state, { describeState: () => JSON.stringify(getRecord(slug)) });
  }

  /** Waits until no job runs, which includes its clean-up. */
  const waitForIdle = () => waitUntil(() => scenario.downloads.getState().activeTransferId === null);

  /** Kills the process and launches a new one. With start: false, the caller calls downloads.start(). */
  async function relaunch({ start = true } = {}) {
    scenario.killSwitch?.kill();
    // Lets the timers of the killed process end.
    scenario.downloads?.stop();
    scenario.killSwitch = createKillSwitch(device);
    const options = { contentUrl: server.url, timing: { ...SHORT_TIMING, ...timing }, ...launchOptions };
    Object.assign(scenario, await launchServices({ adapters: scenario.killSwitch.adapters, ...options }));
    if (start) await scenario.downloads.start();
  }

  async function publish(builtSites, options) {
    server.publish(builtSites, options);
    await scenario.catalogue.refresh();
  }

  /** Taps Download and waits for the result. */
  async function download(slug, expectedState = 'ready') {
    await scenario.downloads.download(slug);
    await waitForState(slug, expectedState);
    await waitForIdle();
  }

  const listRequests = (urlPart) => server.requests.filter((request) => request.url.includes(urlPart));

  /** Returns the file keys requested since the last call, sorted, with repeats. */
  function takeRequestedKeys() {
    const urls = server.requests.splice(0).map((request) => request.url);
    return urls.flatMap((url) => /files\/.*/.exec(url) ?? []).sort();
  }

  async function close() {
    scenario.killSwitch.kill();
    scenario.downloads.stop();
    await server.close();
    device.destroy();
  }

  await relaunch();
  if (sites) await publish(sites);
  return Object.assign(scenario, {
    getRecord,
    getState,
    waitForState,
    waitForIdle,
    relaunch,
    publish,
    download,
    listRequests,
    takeRequestedKeys,
    close,
  });
}
