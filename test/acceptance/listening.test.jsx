import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { press, renderApp } from '../support/renderApp';

const site = buildSite({ points: [{ code: 1 }, { code: 5 }, { code: 9 }] });
const [firstPoint] = site.details.points;

async function openPlayingPoint(options) {
  const app = await renderApp({ sites: [site], url: '/point/delphi/1', ...options });
  await screen.findByRole('button', { name: 'Pause' });
  return Object.assign(app, { emitAudio: (...args) => act(async () => app.adapters.audio.emit(...args)) });
}

test('nothing plays when autoplay is off', async () => {
  const app = await renderApp({ sites: [site], url: '/point/delphi/1', preferences: { autoplay: false } });

  await screen.findByRole('button', { name: 'Play' });

  expect(app.adapters.audio.state.loadCount).toBe(0);
});

test('nothing plays under a screen reader', async () => {
  const app = await renderApp({ sites: [site], url: '/point/delphi/1', controlState: { isScreenReaderEnabled: true } });

  await screen.findByRole('button', { name: 'Play' });

  expect(app.adapters.audio.state.loadCount).toBe(0);
});

test('the lock screen gets the title, the site and the thumbnail', async () => {
  const app = await openPlayingPoint();

  expect(app.adapters.audio.state.metadata).toEqual({
    title: '1 · Point 1',
    artist: 'Delphi',
    artworkUrl: expect.stringMatching(/\.jpg$/),
  });
});

test('the skip button moves 10 s', async () => {
  const app = await openPlayingPoint();
  await app.emitAudio('playing', 30);

  await press('Back 10 seconds');

  expect(app.adapters.audio.state.positionSeconds).toBe(20);
});

test('a screen reader moves the seek bar by 10 s', async () => {
  const app = await openPlayingPoint();
  await app.emitAudio('playing', 30);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(app.adapters.audio.state.positionSeconds).toBe(40);
});

test('the speed is remembered after a relaunch', async () => {
  const app = await openPlayingPoint();
  await press('Speed 1×');

  await app.relaunch('/point/delphi/5');

  await waitFor(() => expect(app.adapters.audio.state).toMatchObject({ isPlaying: true, rate: 1.25 }));
});

test('an unfinished narration resumes after a relaunch', async () => {
  const app = await openPlayingPoint();
  await app.emitAudio('playing', 42);

  await app.relaunch('/point/delphi/1');

  await waitFor(() => expect(app.adapters.audio.state).toMatchObject({ isPlaying: true, positionSeconds: 42 }));
});

test('a system pause, such as a call, shows as paused at the same position', async () => {
  const app = await openPlayingPoint();

  await app.emitAudio('paused', 42);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.getByText('0:42')).toBeOnTheScreen();
});

test('audio continues when the screen locks', async () => {
  const app = await openPlayingPoint();

  await app.setControls({ isAppActive: false });

  expect(app.adapters.audio.state.isPlaying).toBe(true);
});

test('a track that ended while the screen was locked shows as stopped on unlock', async () => {
  const app = await openPlayingPoint();
  await app.setControls({ isAppActive: false });
  await app.emitAudio('finished');

  await app.setControls({ isAppActive: true });

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('the mini player controls the audio on other screens', async () => {
  const app = await openPlayingPoint();
  await press('Back');
  expect(screen.getByRole('button', { name: '1 · Point 1' })).toBeOnTheScreen();

  await press('Pause');

  expect(app.adapters.audio.state.isPlaying).toBe(false);
});

test('Next skips a gap in the codes', async () => {
  const app = await openPlayingPoint();

  await press(/^Next point/);

  expect(app.router.getPathname()).toBe('/point/delphi/5');
});

test('the first point has no Previous', async () => {
  await openPlayingPoint();

  expect(screen.queryByRole('button', { name: /^Previous point/ })).toBeNull();
});

test('unplayable audio shows an error and keeps the text', async () => {
  const app = await openPlayingPoint();

  await app.emitAudio('error');

  expect(screen.getByText('The audio could not be played.')).toBeOnTheScreen();
  expect(screen.getByText(firstPoint.texts.en)).toBeOnTheScreen();
});

test('Retry loads failed audio again', async () => {
  const app = await openPlayingPoint();
  await app.emitAudio('error');

  await press('Retry');

  expect(app.adapters.audio.state).toMatchObject({ isPlaying: true, loadCount: 2 });
});
