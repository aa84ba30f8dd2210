import { fireEvent, screen } from '@testing-library/react-native';
import { buildSite } from '../fixtures';
import { press, renderApp } from '../support/renderApp';

describe('video', () => {
  const subtitles = { en: 'WEBVTT\n\n00:01.000 --> 00:04.000\nThe <i>east</i> front\n' };
  const site = buildSite({ points: [{ code: 1, hasVideo: true, subtitles }] });
  const reportVideo = (changes) => fireEvent(screen.getByTestId('video-surface'), 'change', changes);

  async function playVideo() {
    const app = await renderApp({ sites: [site], url: '/point/delphi/1' });
    await screen.findByRole('button', { name: 'Pause' });
    await press('Play video');
    await screen.findByRole('button', { name: 'Hide captions' });
    return app;
  }

  test('pauses the narration when it starts', async () => {
    const app = await playVideo();

    expect(app.adapters.audio.state.isPlaying).toBe(false);
  });

  test('pauses when the narration starts', async () => {
    await playVideo();

    await press('Play');

    expect(screen.getByRole('button', { name: 'Play video' })).toBeOnTheScreen();
  });

  test('shows the subtitle of the current position', async () => {
    await playVideo();

    reportVideo({ positionSeconds: 2 });

    expect(screen.getByText('The east front')).toBeOnTheScreen();
  });

  test('continues from its position in full screen', async () => {
    await playVideo();
    reportVideo({ positionSeconds: 7 });

    await press('Full screen');

    expect(screen.getByTestId('video-surface').props).toMatchObject({ startSeconds: 7, shouldAutoplay: true });
  });

  test('stays paused when its surface mounts again', async () => {
    await playVideo();

    await press('Pause video');

    expect(screen.getByTestId('video-surface').props.shouldAutoplay).toBe(false);
  });

  test('plays again on Retry after an error', async () => {
    await playVideo();
    reportVideo({ hasFailed: true });
    expect(screen.getByText('The video could not be played.')).toBeOnTheScreen();

    await press('Retry');

    expect(screen.getByRole('button', { name: 'Pause video' })).toBeOnTheScreen();
  });
});

describe('tour', () => {
  const site = buildSite({
    points: [{ code: 1 }, { code: 2 }, { code: 3 }],
    tours: [{ id: 'short', pointCodes: [3, 1] }],
  });

  async function startTour() {
    const app = await renderApp({ sites: [site], url: '/site/delphi' });
    await press(/Tour short/);
    await press('Start tour');
    return app;
  }

  test('is listed on the overview with its stops and listening time', async () => {
    await renderApp({ sites: [site], url: '/site/delphi' });

    expect(await screen.findByText('2 stops · 3 min')).toBeOnTheScreen();
  });

  test('makes Next follow its order', async () => {
    const app = await startTour();

    await press(/^Next point/);

    expect(app.router.getPathname()).toBe('/point/delphi/1');
  });

  test('ends at its last point', async () => {
    await startTour();
    await press(/^Next point/);

    await press('Finish');

    expect(screen.getByText('Tour finished')).toBeOnTheScreen();
  });

  test('keeps its progress after a relaunch', async () => {
    const app = await startTour();
    await press(/^Next point/);

    await app.relaunch('/tour/delphi/short');

    expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
  });
});
