import { act, screen, waitFor } from '@testing-library/react-native';
import { INITIAL_CONTROL_STATE } from '../../dev/fakes/controlState';
import { showQrCode } from '../../dev/fakes/qrCamera';
import { buildSite } from '../fixtures';
import { press, pressTab, renderApp } from '../support/renderApp';

const sites = [
  buildSite({ slug: 'sitea', points: [{ code: 5, titles: { en: 'Altar of A' } }] }),
  buildSite({ slug: 'siteb', points: [{ code: 5, titles: { en: 'Theatre of B' } }] }),
];

const withCamera = (camera) => ({ permissions: { ...INITIAL_CONTROL_STATE.permissions, camera } });
const scan = (app, payload) => act(async () => showQrCode(app.controls, payload));
const waitForAllFrames = () => act(() => new Promise((resolve) => setTimeout(resolve, 800)));
const findHeading = (name) => screen.findByRole('heading', { name });

async function openScannerInSiteA(options) {
  const app = await renderApp({ sites, url: '/site/sitea/keypad', ...options });
  await press('QR');
  return app;
}

test('acceptance check 5: a code of another site prompts to switch, and confirming opens its point', async () => {
  const app = await openScannerInSiteA();

  await scan(app, 'guide:siteb:5');
  await findHeading('Switch to Siteb?');
  await press('Switch');

  expect(await findHeading('Theatre of B')).toBeOnTheScreen();
});

test('acceptance check 6: a denied camera is explained, and the Keypad button leads to the keypad', async () => {
  const app = await openScannerInSiteA({ controlState: withCamera('denied') });

  await screen.findByText(/The scanner needs the camera/);
  await press('Keypad');

  expect(app.router.getPathname()).toBe('/site/sitea/keypad');
});

describe('scanning', () => {
  test('after a switch, Back and a tab press stay in the new site', async () => {
    const app = await openScannerInSiteA();
    await scan(app, 'guide:siteb:5');
    await press('Switch');
    await findHeading('Theatre of B');

    await press('Back');
    await pressTab('Points');

    expect(await screen.findByText('Theatre of B')).toBeOnTheScreen();
    expect(app.router.getPathname()).toBe('/site/siteb/points');
  });

  test('a code that is reported on every frame opens one screen each time that it is scanned', async () => {
    const app = await renderApp({ sites, url: '/site/sitea/keypad' });

    for (let round = 0; round < 2; round += 1) {
      await press('QR');
      await scan(app, 'guide:sitea:5');
      await findHeading('Altar of A');
      await waitForAllFrames();
      await press('Back');

      expect(app.router.getPathname()).toBe('/site/sitea/keypad');
    }
  });

  test('"Stay here" ends the prompt while the code stays in view', async () => {
    const app = await openScannerInSiteA();
    await scan(app, 'guide:siteb:5');

    await press('Stay here');
    await waitForAllFrames();

    expect(screen.queryByText('Switch to Siteb?')).toBeNull();
  });

  test('with no site open there is no prompt, and Back leads to the site of the point', async () => {
    const app = await renderApp({ sites });
    await pressTab('Scan');
    await scan(app, 'guide:siteb:5');
    await findHeading('Theatre of B');

    await press('Back');

    expect(app.router.getPathname()).toBe('/site/siteb');
  });

  test.each([
    ['https://example.com', 'Not a guide code'],
    ['guide:atlantis:5', 'This site is not in the guide'],
    ['guide:sitea:9', 'No point with this number here'],
  ])('%s announces "%s" once', async (payload, expectedMessage) => {
    const app = await openScannerInSiteA();

    await scan(app, payload);
    await screen.findByText(expectedMessage);
    await waitForAllFrames();

    expect(app.adapters.deviceLog.announcements).toEqual([expectedMessage]);
  });

  test('offline, a code of a site that was never opened asks for a connection', async () => {
    const app = await openScannerInSiteA();
    await app.setControls({ networkType: 'none' });

    await scan(app, 'guide:siteb:5');

    expect(await screen.findByText('Connect once to load this site’s points')).toBeOnTheScreen();
  });
});

test('a camera that was denied for good starts after the visitor allows it in the phone settings', async () => {
  const app = await openScannerInSiteA({ controlState: withCamera('blocked') });
  await press('Open phone settings');

  await app.setControls({ isAppActive: false, ...withCamera('granted') });
  await app.setControls({ isAppActive: true });

  expect(app.adapters.deviceLog.settingsOpenCount).toBe(1);
  expect(await screen.findByRole('switch', { name: 'Torch' })).toBeOnTheScreen();
});

describe('a guide: link', () => {
  // The router's test library replaces expo-linking, so this is the copy that the router calls.
  const linking = jest.requireMock('expo-linking');

  afterEach(() => jest.restoreAllMocks());

  function launchFromLink(url, options) {
    jest.spyOn(linking, 'getLinkingURL').mockReturnValue(url);
    return renderApp({ sites, url: null, ...options });
  }

  async function receiveLinkInSiteA(url) {
    const addEventListener = jest.spyOn(linking, 'addEventListener');
    const app = await renderApp({ sites, url: '/site/sitea/keypad' });
    await screen.findByText('Type the number on the sign');
    await act(() => addEventListener.mock.lastCall[1]({ url }));
    return app;
  }

  test('on a cold start opens its point above the tabs of its site', async () => {
    const app = await launchFromLink('guide:siteb:5');
    await findHeading('Theatre of B');

    await press('Back');

    expect(app.router.getPathname()).toBe('/site/siteb');
  });

  test('on first launch opens after the language is chosen', async () => {
    await launchFromLink('guide:siteb:5', { preferences: null });

    await press('English');

    expect(await findHeading('Theatre of B')).toBeOnTheScreen();
  });

  test('on a warm start opens its point above the tab that was open', async () => {
    const app = await receiveLinkInSiteA('guide:sitea:5');
    await findHeading('Altar of A');

    await press('Back');

    expect(app.router.getPathname()).toBe('/site/sitea/keypad');
  });

  test('asks first while another site is open', async () => {
    const app = await receiveLinkInSiteA('guide:siteb:5');

    await press('Stay here');

    await waitFor(() => expect(app.router.getPathname()).toBe('/site/sitea/keypad'));
  });

  test('that is malformed says so', async () => {
    await launchFromLink('guide:siteb:%zz');

    expect(await findHeading('Not a guide code')).toBeOnTheScreen();
  });
});
