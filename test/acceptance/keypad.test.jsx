import { screen, waitFor } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { downloadOpenSite, press, pressTab, renderApp, typeCode } from '../support/renderApp';

const site = buildSite({ points: [{ code: 3 }, { code: 12, titles: { en: 'Parthenon' } }] });
const openKeypad = () => renderApp({ sites: [site], url: '/site/delphi/keypad' });
const getDisplay = () => screen.queryByTestId('keypad-display');

test('acceptance check 3: offline, typing 12 opens the point and plays its downloaded audio', async () => {
  const app = await renderApp({ sites: [site], url: '/site/delphi' });
  await downloadOpenSite();
  await app.setControls({ networkType: 'none' });
  await pressTab('Keypad');

  await typeCode(12);
  await press('Go');

  expect(await screen.findByRole('heading', { name: 'Parthenon' })).toBeOnTheScreen();
  await waitFor(() => expect(app.adapters.audio.state.isPlaying).toBe(true));
  expect(app.adapters.audio.state.uri).toMatch(new RegExp(`^file:.*${site.details.points[1].audioKeys.en}$`));
});

test('acceptance check 4: an unknown number shows a message and stays on the keypad', async () => {
  const app = await openKeypad();

  await typeCode(9999);
  await press('Go');

  expect(screen.getByText('No point with this number here')).toBeOnTheScreen();
  expect(app.router.getPathname()).toBe('/site/delphi/keypad');
});

test('a fifth digit is ignored', async () => {
  await openKeypad();

  await typeCode(12345);

  expect(getDisplay()).toHaveTextContent('1234');
});

test('a leading zero is ignored', async () => {
  await openKeypad();

  await typeCode('0010');

  expect(getDisplay()).toHaveTextContent('10');
});

test('Go is disabled while the display is empty', async () => {
  await openKeypad();

  expect(await screen.findByRole('button', { name: 'Go' })).toBeDisabled();
});

test('only digits can be entered', async () => {
  await openKeypad();

  const singleCharacterKeys = await screen.findAllByRole('button', { name: /^[^\uE000-\u{10FFFF}]$/u });

  expect(singleCharacterKeys.map((key) => key.props.accessibilityLabel).join('')).toBe('1234567890');
});

test('Backspace removes the last digit', async () => {
  await openKeypad();
  await typeCode(123);

  await press('Delete last digit');

  expect(getDisplay()).toHaveTextContent('12');
});

test('Clear empties the display', async () => {
  await openKeypad();
  await typeCode(123);

  await press('Clear');

  expect(getDisplay()).toBeNull();
});

test('a digit after a rejected code starts a new code', async () => {
  await openKeypad();
  await typeCode(9999);
  await press('Go');

  await typeCode(3);

  expect(getDisplay()).toHaveTextContent('3');
});

test('typed digits and the matching point are announced', async () => {
  const app = await openKeypad();

  await typeCode(12);

  expect(app.adapters.deviceLog.announcements).toEqual(['1', '12 · Parthenon']);
});

test('a rejected code is announced', async () => {
  const app = await openKeypad();
  await typeCode(7);

  await press('Go');

  expect(app.adapters.deviceLog.announcements.at(-1)).toBe('No point with this number here');
});
