import { existsSync } from 'node:fs';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildSite } from '../fixtures';
import { downloadOpenSite, press, pressTab, renderApp } from '../support/renderApp';

const site = buildSite({ points: [{ code: 1 }, { code: 5 }, { code: 9 }] });
const [firstPoint] = site.details.points;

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
