import { act, screen } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { press, renderApp } from '../support/renderApp';

const site = buildSite({ points: [{ code: 1 }, { code: 5 }, { code: 9 }] });

async function finishFirstPoint() {
  const app = await renderApp({ sites: [site], url: '/site/delphi/points' });
  await press(/^1 · /);
  await screen.findByRole('button', { name: 'Pause' });
  await act(async () => app.adapters.audio.emit('finished'));
  await press('Back');
  return app;
}

test('a finished point is counted', async () => {
  await finishFirstPoint();

  expect(screen.getByText('1 of 3 points heard')).toBeOnTheScreen();
});

test('the "Not heard" filter hides a finished point', async () => {
  await finishFirstPoint();

  await press('Not heard', 'radio');

  expect(screen.queryByText('Point 1')).toBeNull();
  expect(screen.getByText('Point 5')).toBeOnTheScreen();
});

test('Settings clears the history', async () => {
  const app = await finishFirstPoint();
  await app.relaunch('/settings');

  await press(/Clear listening history/);
  await press('Clear');

  await app.relaunch('/site/delphi/points');
  expect(await screen.findByText('0 of 3 points heard')).toBeOnTheScreen();
});
