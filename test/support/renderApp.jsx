import { rmSync } from 'node:fs';
import { act, configure, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppProviders } from '../../frontend/src/AppProviders';
import { createTestPhone } from './createTestPhone';
import { startFakeContentServer } from './fakeContentServer';

const TIMING = { retryDelaysMs: [1, 1, 1], mapLoadTimeoutMs: 500 };
const runningApps = [];

configure({ asyncUtilTimeout: 15_000 });

afterEach(async () => {
  for (const app of runningApps.splice(0)) {
    app.router.unmount();
    await app.server.close();
    rmSync(app.rootDirectory, { recursive: true, force: true, maxRetries: 3 });
  }
});

/**
 * Publishes sites (from buildSite) on a fake server and launches the real routes at url on a fresh phone.
 * preferences: null is a first launch. beforeLaunch(app) can add faults, and adapterOverrides replaces adapters.
 */
export async function renderApp({
  sites = [],
  url = '/',
  preferences = {},
  controlState,
  adapterOverrides,
  beforeLaunch,
} = {}) {
  const server = await startFakeContentServer();
  server.publish(sites);
  const app = { server, ...createTestPhone({ contentUrl: server.url, controlState }) };
  if (preferences)
    await app.keyValueStorage.setItem('preferences/v1', JSON.stringify({ language: 'en', ...preferences }));
  await beforeLaunch?.(app);

  async function launch(initialUrl) {
    const adapters = { ...app.createAdapters(), ...adapterOverrides };
    const wrapper = ({ children }) => (
      <AppProviders adapters={adapters} timing={TIMING}>
        {children}
      </AppProviders>
    );
    Object.assign(app, { adapters, router: renderRouter('./frontend/app', { initialUrl, wrapper }) });
    // renderRouter turns on fake timers, under which HTTP requests never finish.
    jest.useRealTimers();
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  }

  /** Ends the app and launches it again with the same storage. */
  app.relaunch = (initialUrl = '/') => {
    app.router.unmount();
    return launch(initialUrl);
  };
  app.setControls = (changes) => act(async () => app.controls.setState(changes));

  runningApps.push(app);
  await launch(url);
  return app;
}

/** Waits for the control with this accessible name and presses it. */
export async function press(name, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name });
  // The handler's promise is not returned, because it can wait for the test's next step.
  await act(async () => {
    fireEvent.press(control);
  });
}

export async function pressTab(name) {
  const tab = within(await screen.findByTestId('tab-bar')).getByLabelText(name);
  await act(async () => fireEvent.press(tab));
}

export async function typeCode(code) {
  for (const digit of String(code)) await press(digit);
}

/** Downloads the site whose overview is open. */
export async function downloadOpenSite() {
  await press(/^Download/);
  await screen.findByText(/Ready offline/);
}
