import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findMarker, getPosition, renderMap, renderSites } from '../support/mapSteps';
import { downloadOpenSite, press, pressTab } from '../support/renderApp';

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
