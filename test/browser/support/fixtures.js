import { test as baseTest, expect } from '@playwright/test';
import { captureState } from './captureState';

export { expect };
export const ACROPOLIS = 'acropolis-of-athens';
export const MUSEUM = 'national-archaeological-museum';

const PHONE_INSETS = { top: 50, bottom: 30 };

/** Drives the preview as a visitor does. Locators match only what is visible, as covered screens stay mounted. */
function createApp(page) {
  const getByRole = (role, name) =>
    page.getByRole(role, { name, exact: typeof name === 'string' }).filter({ visible: true });
  const getByText = (text) => page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
  const press = (name, role = 'button') => getByRole(role, name).first().click();

  /** Starts the app at url. preferences applies only to a fresh install; pass { language: null } for first launch. */
  async function open(url = '/', preferences = {}) {
    await page.addInitScript(
      (initialPreferences) => (localStorage['preferences/v1'] ??= JSON.stringify(initialPreferences)),
      { language: 'en', ...preferences },
    );
    await page.goto(url);
    await page.waitForFunction(() => window.devControls);
  }

  async function download(slug, preferences) {
    await open(`/site/${slug}`, preferences);
    await press(/^Download/);
    await expect(getByText(/Ready offline/).first()).toBeVisible();
  }

  async function typeCode(code) {
    for (const digit of String(code)) await press(digit);
  }

  return {
    open,
    download,
    press,
    typeCode,
    getByRole,
    getByText,
    pressTab: (name) => press(name, 'tab'),
    /** Calls a function of window.devControls. */
    control: (name, ...args) =>
      page.evaluate(([functionName, values]) => window.devControls[functionName](...values), [name, args]),
    captureState: (name) => captureState(page, name),
  };
}

export const test = baseTest.extend({
  safeAreaInsets: [PHONE_INSETS, { option: true }],
  app: async ({ page, safeAreaInsets }, provide) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await provide(createApp(page));
    // A route handler can still be running when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
