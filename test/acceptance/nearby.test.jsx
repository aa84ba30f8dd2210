import { act, screen, waitFor, within } from '@testing-library/react-native';
import { INITIAL_CONTROL_STATE } from '../../dev/fakes/controlState';
import { buildSite } from '../fixtures';
import { getPosition, renderMap } from '../support/mapSteps';
import { press, pressTab } from '../support/renderApp';

test('acceptance check 7: Nearby lists the point at 100 m and not the point at 300 m', async () => {
  await renderMap();

  const list = within(await screen.findByTestId('nearby-list'));

  expect(await list.findByRole('button', { name: /^3 · Point 3 · 100 m/ })).toBeOnTheScreen();
  expect(list.queryByText('Point 4')).toBeNull();
});

test('a site whose points have no coordinates says so instead of locating the visitor', async () => {
  await renderMap({ sites: [buildSite({ slug: 'delphi', points: [{ code: 1, lat: undefined, lon: undefined }] })] });

  expect(await screen.findByText('This site’s points are not on the map yet')).toBeOnTheScreen();
});

describe('location', () => {
  test('distances follow the visitor', async () => {
    const app = await renderMap();
    await screen.findByText(/^100 m/);

    await app.setControls({ position: getPosition(60) });

    expect(screen.getByText(/^40 m/)).toBeOnTheScreen();
  });

  test('a denied permission hides Nearby and shows a hint', async () => {
    await renderMap({ controlState: { permissions: { ...INITIAL_CONTROL_STATE.permissions, location: 'denied' } } });

    await screen.findByText(/^Allow location to see/);

    expect(screen.queryByText('Nearby')).toBeNull();
  });

  test.each([
    ['another tab opens', () => pressTab('Keypad')],
    ['a point opens', () => press(/^3 · Point 3 · 100 m/)],
    ['the app goes to the background', (app) => app.setControls({ isAppActive: false })],
  ])('stops when %s', async (title, leaveMap) => {
    const app = await renderMap();
    await waitFor(() => expect(app.adapters.location.state.watcherCount).toBe(1));

    await leaveMap(app);

    expect(app.adapters.location.state.watcherCount).toBe(0);
  });
});

describe('"Play as I walk"', () => {
  async function renderWithAutoplay(proximityAutoplay = true) {
    const app = await renderMap({ preferences: { proximityAutoplay } });
    await screen.findByText(/^100 m/);
    return { app, audio: app.adapters.audio };
  }

  test('starts nothing until it is switched on', async () => {
    const { app, audio } = await renderWithAutoplay(false);
    await app.setControls({ position: getPosition(95) });
    expect(audio.state.isPlaying).toBe(false);

    await press('Play as I walk', 'switch');

    expect(audio.state).toMatchObject({ isPlaying: true, metadata: { title: '3 · Point 3' } });
  });

  test('keeps the screen awake only while the map is in front', async () => {
    const { app } = await renderWithAutoplay();
    expect(app.adapters.deviceLog.isMapAwake).toBe(true);

    await pressTab('Keypad');

    expect(app.adapters.deviceLog.isMapAwake).toBe(false);
  });

  test('does not restart a narration that the visitor closed', async () => {
    const { app, audio } = await renderWithAutoplay();
    await app.setControls({ position: getPosition(95) });
    await press('Stop and close the player');

    await app.setControls({ position: getPosition(99) });

    expect(audio.state).toMatchObject({ isPlaying: false, loadCount: 1 });
  });

  test('starts the next point only when the playing one ends', async () => {
    const { app, audio } = await renderWithAutoplay();
    await app.setControls({ position: getPosition(100) });
    await app.setControls({ position: getPosition(300) });
    expect(audio.state.metadata.title).toBe('3 · Point 3');

    await act(async () => audio.emit('finished'));

    expect(audio.state.metadata.title).toBe('4 · Point 4');
  });

  test('a coarse position between precise ones neither moves Nearby nor starts a narration', async () => {
    const { app, audio } = await renderWithAutoplay();

    await app.setControls({ position: getPosition(300, 800) });

    expect(screen.getByText(/^100 m/)).toBeOnTheScreen();
    expect(audio.state.loadCount).toBe(0);
  });
});
