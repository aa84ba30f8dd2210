import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { INITIAL_CONTROL_STATE } from '../../dev/fakes/controlState';
import { buildSite } from '../fixtures';
import { offsetNorth } from '../fixtures/offsetNorth';
import { downloadOpenSite, press, pressTab, renderApp } from '../support/renderApp';

const POSITION = { lat: 37.9715, lon: 23.7267, accuracy: 5 };
const getPosition = (northMeters, accuracy = 5) => ({ ...offsetNorth(POSITION, northMeters), accuracy });

const delphi = buildSite({
  slug: 'delphi',
  hasOverlay: true,
  points: [
    { code: 3, ...offsetNorth(POSITION, 100) },
    { code: 4, ...offsetNorth(POSITION, 300) },
  ],
  tours: [{ id: 'highlights', pointCodes: [3, 4] }],
});
const museum = buildSite({
  slug: 'museum',
  type: 'museum',
  floors: [{ id: 'ground' }, { id: 'first' }],
  points: [
    { code: 1, floorId: 'ground', x: 0.2, y: 0.2 },
    { code: 2, floorId: 'ground', x: 0.2, y: 0.2 },
    { code: 3, floorId: 'first', x: 0.5, y: 0.5 },
  ],
});

const renderSites = (url, { controlState, ...options } = {}) =>
  renderApp({ sites: [delphi, museum], url, controlState: { position: POSITION, ...controlState }, ...options });
const renderMap = (options) => renderSites('/site/delphi/map', options);
const findNearbyList = async () => within(await screen.findByTestId('nearby-list'));

/** Jest has no layout engine, so the canvas is told its size before its markers are looked for. */
async function findMarker(name) {
  const canvas = await screen.findByTestId('zoom-canvas');
  await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } }));
  return within(canvas).findByRole('button', { name });
}

test('check 7: Nearby lists the point at 100 m and not the point at 300 m', async () => {
  await renderMap();

  const list = await findNearbyList();

  expect(await list.findByRole('button', { name: /^3 · Point 3 · 100 m/ })).toBeOnTheScreen();
  expect(list.queryByText('Point 4')).toBeNull();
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

describe('with a map key', () => {
  test('going offline replaces the live map with the overlay', async () => {
    const app = await renderMap({ controlState: { liveMap: 'available' } });
    await screen.findByTestId('live-map');

    await app.setControls({ networkType: 'none' });

    expect(await findMarker('3 · Point 3')).toBeOnTheScreen();
    expect(screen.queryByTestId('live-map')).toBeNull();
  });

  test('tiles that never load give way to the overlay', async () => {
    await renderMap({ controlState: { liveMap: 'failing' } });

    expect(await screen.findByRole('button', { name: 'Site map · Switch map' })).toBeOnTheScreen();
  });
});

describe('markers', () => {
  test('name the point in the player and the next point of the tour', async () => {
    await renderSites('/tour/delphi/highlights');
    await press('Start tour');

    await press('Show on map');

    expect(await findMarker('3 · Point 3 · In the player')).toBeOnTheScreen();
    expect(await findMarker('4 · Point 4 · Next stop')).toBeOnTheScreen();
  });

  test('name a played point', async () => {
    const app = await renderMap();
    await press('Play · Point 3');

    await act(async () => app.adapters.audio.emit('finished'));

    expect(await findMarker(/^3 · .*Heard$/)).toBeOnTheScreen();
  });

  test('of one spot open a list of their points, offline too', async () => {
    const app = await renderSites('/site/museum');
    await downloadOpenSite();
    await app.setControls({ networkType: 'none' });
    await pressTab('Plan');

    fireEvent.press(await findMarker('2 points · 1, 2'));
    await press(/^2 · Point 2/);

    expect(app.router.getPathname()).toBe('/point/museum/2');
  });
});

describe('a tick', () => {
  async function findSettledMarker() {
    const marker = await findMarker(/^3 · /);
    await act(() => new Promise((resolve) => setTimeout(resolve, 300)));
    return marker;
  }

  // A host element gets new props whenever its component renders.
  test('of the position renders no marker', async () => {
    const app = await renderMap();
    const marker = await findSettledMarker();
    const initialProps = marker.props;

    await app.setControls({ position: getPosition(60) });

    expect(screen.getByText(/^40 m/)).toBeOnTheScreen();
    expect(marker.props).toBe(initialProps);
  });

  test('of playback renders neither a marker nor a row of Nearby', async () => {
    const app = await renderMap();
    await press('Play · Point 3');
    const elements = [await findSettledMarker(), screen.getByRole('button', { name: /^3 · Point 3 · 100 m/ })];
    const initialProps = elements.map(({ props }) => props);

    await act(async () => app.adapters.audio.emit('playing', 30));

    expect(screen.getByText('1:00 left')).toBeOnTheScreen();
    expect(elements.map(({ props }, index) => props === initialProps[index])).toEqual([true, true]);
  });
});

describe('"Show on plan" selects the floor of the point', () => {
  async function expectFirstFloorOfMuseum(app) {
    expect(await screen.findByRole('radio', { name: 'Floor first', checked: true })).toBeOnTheScreen();
    expect(await findMarker(/^3 · /)).toHaveProp('aria-current', true);
    expect(app.router.getPathname()).toBe('/site/museum/map');
  }

  test('when the plan was open on another floor', async () => {
    const app = await renderSites('/site/museum/map');
    await screen.findByRole('radio', { name: 'Floor ground', checked: true });
    await pressTab('Points');
    await press(/^3 · Point 3/);

    await press('Show on plan');

    await expectFirstFloorOfMuseum(app);
  });

  test('when a link opened the point', async () => {
    const app = await renderSites('/link?payload=guide:museum:3');

    await press('Show on plan');

    await expectFirstFloorOfMuseum(app);
  });

  test.each([
    ['the site list', async () => {}],
    ['another site', () => press(/Delphi/).then(() => pressTab('Map'))],
  ])('when the mini player opened the point from %s', async (title, leaveSiteList) => {
    const app = await renderSites('/point/museum/3');
    await waitFor(() => expect(app.adapters.audio.state.isPlaying).toBe(true));
    await press('Back');
    await leaveSiteList();
    await press('3 · Point 3');

    await press('Show on plan');

    await expectFirstFloorOfMuseum(app);
  });
});
