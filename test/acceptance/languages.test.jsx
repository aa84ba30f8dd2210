import { screen, waitFor } from '@testing-library/react-native';
import { createI18n } from '../../frontend/i18n/i18n';
import { buildSite } from '../fixtures';
import { press, renderApp } from '../support/renderApp';

const translate = (language, key, values) => createI18n(language).t(key, values);

function getFallbackMessage(language, key, usedLanguage) {
  return translate(language, key, { inLanguage: translate(language, `in_language.${usedLanguage}`) });
}

function waitForAudio(app, fileKey) {
  return waitFor(() =>
    expect(app.adapters.audio.state).toMatchObject({ isPlaying: true, uri: expect.stringContaining(fileKey) }),
  );
}

test('acceptance check 12: without Russian audio, English audio plays with a notice', async () => {
  const site = buildSite({ points: [{ code: 6, audioLanguages: ['el', 'en'] }] });

  const app = await renderApp({ sites: [site], url: '/point/delphi/6', preferences: { language: 'ru' } });

  await waitForAudio(app, site.details.points[0].audioKeys.en);
  expect(screen.getByText(getFallbackMessage('ru', 'point.audio_fallback', 'en'))).toBeOnTheScreen();
});

test.each([
  ['title', { titles: { en: 'Temple' } }],
  ['text', { texts: { en: 'A temple.' } }],
])('a missing %s falls back on its own, with a notice', async (field, fields) => {
  const site = buildSite({ points: [{ code: 1, ...fields }] });

  const app = await renderApp({ sites: [site], url: '/point/delphi/1', preferences: { language: 'de' } });

  await waitForAudio(app, site.details.points[0].audioKeys.de);
  expect(screen.getByText(getFallbackMessage('de', `point.${field}_fallback`, 'en'))).toBeOnTheScreen();
});

test('a language switch on an open point changes its text, audio and duration', async () => {
  const site = buildSite({
    points: [{ code: 1, audioLanguages: ['en', 'it'], audioDurationsSeconds: { en: 90, it: 105 } }],
  });
  const app = await renderApp({ sites: [site], url: '/point/delphi/1' });
  await screen.findByText('−1:30');

  await press('Change language');
  await press('Italiano');

  await waitForAudio(app, site.details.points[0].audioKeys.it);
  expect(screen.getByText('Text of point 1 (it)')).toBeOnTheScreen();
  expect(screen.getByText('−1:45')).toBeOnTheScreen();
});

test('with French installed, German chosen offline gives German text and French audio with a notice', async () => {
  const site = buildSite();
  const app = await renderApp({ sites: [site], url: '/site/delphi', preferences: { language: 'fr' } });
  await press(/^Télécharger/);
  await screen.findByText(new RegExp(translate('fr', 'download_status.ready')));
  await app.setControls({ networkType: 'none' });
  await app.relaunch('/point/delphi/1');

  await press(translate('fr', 'common.change_language'));
  await press('Deutsch');

  await waitForAudio(app, site.details.points[0].audioKeys.fr);
  expect(screen.getByText('Text of point 1 (de)')).toBeOnTheScreen();
  expect(screen.getByText(getFallbackMessage('de', 'point.audio_fallback_offline', 'fr'))).toBeOnTheScreen();
});

describe('Greek Sign Language', () => {
  const site = buildSite({ points: [{ code: 1, hasSignVideo: true, hasVideo: true }, { code: 2 }] });
  const openPoint = (code) =>
    renderApp({ sites: [site], url: `/point/delphi/${code}`, preferences: { language: 'gsl' } });

  test('acceptance check 8: the sign-language video shows first, above the Greek text', async () => {
    await openPoint(1);
    const video = await screen.findByTestId('video-surface');

    const elements = screen.UNSAFE_root.findAll(() => true);

    expect(video.props.uri).toContain(site.details.points[0].signVideoKey);
    expect(elements.indexOf(video)).toBeLessThan(
      elements.indexOf(screen.getByRole('heading', { name: 'Point 1 (el)' })),
    );
    expect(elements.indexOf(video)).toBeLessThan(elements.indexOf(screen.getByText('Text of point 1 (el)')));
  });

  test('no audio starts', async () => {
    const app = await openPoint(1);

    await screen.findByTestId('video-surface');

    expect(app.adapters.audio.state.loadCount).toBe(0);
  });

  test('a point without a sign-language video says so', async () => {
    await openPoint(2);

    expect(await screen.findByText(translate('el', 'point.no_sign_video'))).toBeOnTheScreen();
  });
});
