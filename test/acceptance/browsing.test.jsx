import { fireEvent, screen } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { press, pressTab, renderApp } from '../support/renderApp';

const delphi = buildSite({
  slug: 'delphi',
  names: { en: 'Delphi', el: 'Δελφοί', fr: 'Delphes', ru: 'Дельфы' },
  region: 'central_greece',
});
const museum = buildSite({
  slug: 'thebes-museum',
  type: 'museum',
  names: { en: 'Museum of Thebes', fr: 'Musée de Thèbes' },
});
const sites = [delphi, museum];

async function search(query) {
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

test('acceptance check 1: choosing French on first launch lists French names and no postcards', async () => {
  await renderApp({ sites, preferences: null });

  await press('Français');

  expect(await screen.findByText('Delphes')).toBeOnTheScreen();
  expect(screen.getByText('Musée de Thèbes')).toBeOnTheScreen();
  await pressTab(/Cartes/);
  expect(screen.getByText(/première carte postale/)).toBeOnTheScreen();
});

test("the language picker is in the phone's language", async () => {
  await renderApp({ preferences: null, adapterOverrides: { deviceLanguages: ['pt', 'de'] } });

  expect(await screen.findByText('Griechische Gebärdensprache')).toBeOnTheScreen();
});

test('a language survives a kill right after the switch', async () => {
  const app = await renderApp({ sites, url: '/language' });
  await press('Français');

  await app.relaunch();

  expect(await screen.findByText('Delphes')).toBeOnTheScreen();
});

test('a site card shows its type, region and point count', async () => {
  await renderApp({ sites });

  expect(await screen.findByText('Site · Central Greece · 2 points')).toBeOnTheScreen();
});

test.each(['δελφοι', 'ΔΕΛΦΟΙ', 'delphes', 'Дельфы'])('searching %s finds only Delphi', async (query) => {
  await renderApp({ sites });

  await search(query);

  expect(screen.getByText('Delphi')).toBeOnTheScreen();
  expect(screen.queryByText('Museum of Thebes')).toBeNull();
});

test('the Museums filter hides open-air sites', async () => {
  await renderApp({ sites });

  await press('Museums', 'radio');

  expect(screen.getByText('Museum of Thebes')).toBeOnTheScreen();
  expect(screen.queryByText('Delphi')).toBeNull();
});

test('the cached catalogue shows after an offline launch', async () => {
  const app = await renderApp({ sites });
  await screen.findByText('Delphi');
  await app.setControls({ networkType: 'none' });

  await app.relaunch();

  expect(await screen.findByText('Delphi')).toBeOnTheScreen();
});

test('Retry loads the catalogue after an offline first launch', async () => {
  const app = await renderApp({ sites, controlState: { networkType: 'none' } });
  await screen.findByText('Connect once to load the list of sites');
  await app.setControls({ networkType: 'wifi' });

  await press('Retry');

  expect(await screen.findByText('Delphi')).toBeOnTheScreen();
});

test('the site list offers to continue at the last site', async () => {
  const app = await renderApp({ sites, url: '/site/delphi' });
  await screen.findByText('Description of delphi');
  await app.relaunch();

  await press(/Continue your visit/);

  expect(app.router.getPathname()).toBe('/site/delphi');
});

describe('points list', () => {
  const site = buildSite({
    points: [
      { code: 12, titles: { en: 'Temple', el: 'Ναός' } },
      { code: 3, titles: { en: 'Theatre' } },
    ],
  });
  const getRowCodes = () =>
    screen.getAllByRole('button', { name: /^\d+ · / }).map((row) => parseInt(row.props.accessibilityLabel, 10));

  test('is sorted by code', async () => {
    await renderApp({ sites: [site], url: '/site/delphi/points' });
    await screen.findByText('Temple');

    expect(getRowCodes()).toEqual([3, 12]);
  });

  test.each(['12', 'ναοσ'])('is filtered by the query %s', async (query) => {
    await renderApp({ sites: [site], url: '/site/delphi/points' });

    await search(query);

    expect(getRowCodes()).toEqual([12]);
  });

  test('is filtered to favourites', async () => {
    await renderApp({ sites: [site], url: '/site/delphi/points' });
    await press(/Theatre/);
    await press('Add to favourites');
    await press('Back');
    await press('Stop and close the player');

    await press('Favourites', 'radio');

    expect(getRowCodes()).toEqual([3]);
  });
});

test('About shows the attribution of the catalogue', async () => {
  await renderApp({ url: '/about' });

  expect(await screen.findByText('Test content')).toBeOnTheScreen();
});

test('a setting survives a relaunch', async () => {
  const app = await renderApp({ url: '/settings' });
  await press(/Wi-Fi only/, 'switch');

  await app.relaunch('/settings');

  expect(await screen.findByRole('switch', { name: /Wi-Fi only/ })).not.toBeChecked();
});
