import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { offsetNorth } from '../fixtures/offsetNorth';
import { renderApp } from './renderApp';

const POSITION = { lat: 37.9715, lon: 23.7267, accuracy: 5 };
export const getPosition = (northMeters, accuracy = 5) => ({ ...offsetNorth(POSITION, northMeters), accuracy });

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

/** The visitor stands 100 m south of point 3 of Delphi, and 300 m south of point 4. */
export const renderSites = (url, { controlState, ...options } = {}) =>
  renderApp({ sites: [delphi, museum], url, controlState: { position: POSITION, ...controlState }, ...options });
export const renderMap = (options) => renderSites('/site/delphi/map', options);

/** Jest has no layout engine, so the canvas is told its size before its markers are looked for. */
export async function findMarker(name) {
  const canvas = await screen.findByTestId('zoom-canvas');
  await act(async () => fireEvent(canvas, 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } }));
  return within(canvas).findByRole('button', { name });
}
