import { existsSync } from 'node:fs';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildSite } from '../fixtures';
import { downloadOpenSite, press, pressTab, renderApp } from '../support/renderApp';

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

describe('history', () => {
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

  test('Settings clears it', async () => {
    const app = await finishFirstPoint();
    await app.relaunch('/settings');

    await press(/Clear listening history/);
    await press('Clear');

    await app.relaunch('/site/delphi/points');
    expect(await screen.findByText('0 of 3 points heard')).toBeOnTheScreen();
  });
});

describe('with a download', () => {
  async function playDownloadedPoint() {
    const app = await renderApp({ sites: [site], url: '/site/delphi' });
    await downloadOpenSite();
    await pressTab('Points');
    await press(/^1 · /);
    await screen.findByRole('button', { name: 'Pause' });
    await press('Back');
    await pressTab('Overview');
    return app;
  }

  test('Delete stops the player', async () => {
    const app = await playDownloadedPoint();

    await press(/^Delete/);
    await press('Delete');

    expect(app.adapters.audio.state.isPlaying).toBe(false);
  });

  test('Update neither cuts the track nor deletes its file', async () => {
    const app = await playDownloadedPoint();
    app.server.publish([buildSite({ contentVersion: 2, points: [{ code: 1, mediaRevision: 2 }] })]);
    await app.setControls({ isAppActive: false });
    await app.setControls({ isAppActive: true });

    await press(/^Update/);
    await screen.findByText(/Ready offline/);

    expect(app.adapters.audio.state).toMatchObject({ isPlaying: true, loadCount: 1 });
    expect(existsSync(new URL(app.adapters.audio.state.uri))).toBe(true);
  });

  test('the mini player retries a failed stream from the download', async () => {
    const app = await renderApp({ sites: [site], url: '/site/delphi/points' });
    await press(/^1 · /);
    await screen.findByRole('button', { name: 'Pause' });
    await press('Back');
    await pressTab('Overview');
    await downloadOpenSite();
    await act(async () => app.adapters.audio.emit('error'));

    await press('Play');

    expect(app.adapters.audio.state).toMatchObject({ isPlaying: true, uri: expect.stringMatching(/^file:/) });
  });

  test('a download that finished while its site was closed is used at once', async () => {
    const app = await renderApp({ sites: [site], url: '/site/delphi' });
    await press(/^Download( ·|$)/);
    await press('Back');
    await screen.findByText('Offline');
    await app.setControls({ networkType: 'none' });

    await act(async () => router.push('/point/delphi/1'));

    await waitFor(() => expect(app.adapters.audio.state.isPlaying).toBe(true));
  });

  test('a downloaded point plays after a stream was cut off', async () => {
    const app = await renderApp({ sites: [site, buildSite({ slug: 'olympia' })], url: '/site/delphi' });
    await downloadOpenSite();
    await act(async () => router.push('/point/olympia/1'));
    await screen.findByRole('button', { name: 'Pause' });
    await app.setControls({ networkType: 'none' });
    await act(async () => app.adapters.audio.emit('error'));

    await act(async () => router.push('/point/delphi/1'));

    await waitFor(() =>
      expect(app.adapters.audio.state).toMatchObject({
        isPlaying: true,
        uri: expect.stringContaining(firstPoint.audioKeys.en),
      }),
    );
  });
});

test('offline without the download, a point shows its cached text and asks for the download', async () => {
  const app = await openPlayingPoint();
  await app.setControls({ networkType: 'none' });

  await app.relaunch('/point/delphi/1');

  expect(await screen.findByText(firstPoint.texts.en)).toBeOnTheScreen();
  expect(screen.getByText('Download this site to play offline')).toBeOnTheScreen();
});
