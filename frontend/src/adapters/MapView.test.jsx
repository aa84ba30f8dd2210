import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Text } from 'react-native';
import { hasMapKey, MapView } from './MapView';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  PROVIDER_GOOGLE: 'google',
}));

const findAll = (type) => screen.UNSAFE_queryAllByType(type);

function renderMap(props) {
  render(
    <MapView
      bounds={[38, 22, 38.5, 23]}
      boundary={[[38, 22]]}
      markers={[{ key: '5', lat: 38.1, lon: 22.2, label: '5 · Parthenon', symbol: <Text>5</Text> }]}
      padding={{ top: 0, right: 0, bottom: 0, left: 0 }}
      {...props}
    />,
  );
  return findAll('GoogleMap')[0];
}

test.each([
  [undefined, false],
  [{ hasGoogleMapsKey: { android: true, ios: false } }, false],
  [{ hasGoogleMapsKey: { android: false, ios: true } }, true],
])('on iOS with the extra config %j, hasMapKey is %s', (extra, expected) => {
  Constants.expoConfig.extra = extra;

  expect(hasMapKey()).toBe(expected);
});

test('opens the Google provider on the bounds', () => {
  expect(renderMap().props).toMatchObject({
    provider: 'google',
    initialRegion: { latitude: 38.25, longitude: 22.5, latitudeDelta: 0.5, longitudeDelta: 1 },
  });
});

test('stays light when the system is dark', () => {
  expect(renderMap().props.userInterfaceStyle).toBe('light');
});

test('gives a marker its label as the title that screen readers read', () => {
  fireEvent(renderMap(), 'mapReady');

  expect(findAll('Marker')[0].props.title).toBe('5 · Parthenon');
});

test('adds the boundary only once the map is ready', () => {
  const map = renderMap();
  expect(findAll('Polygon')).toEqual([]);

  fireEvent(map, 'mapReady');

  expect(findAll('Polygon')[0].props.coordinates).toEqual([{ latitude: 38, longitude: 22 }]);
});

test('stops rasterizing a marker after its layout', () => {
  jest.useFakeTimers();
  fireEvent(renderMap(), 'mapReady');

  fireEvent(screen.getByText('5'), 'layout');
  act(() => jest.runOnlyPendingTimers());

  expect(findAll('Marker')[0].props.tracksViewChanges).toBe(false);
});

test('draws the accuracy around the position', () => {
  fireEvent(renderMap({ position: { lat: 38.2, lon: 22.4, accuracy: 12 } }), 'mapReady');

  expect(findAll('Circle')[0].props).toMatchObject({ center: { latitude: 38.2, longitude: 22.4 }, radius: 12 });
});

test('reports the tiles as loaded', () => {
  const onLoad = jest.fn();

  fireEvent(renderMap({ onLoad }), 'mapLoaded');

  expect(onLoad).toHaveBeenCalledTimes(1);
});
