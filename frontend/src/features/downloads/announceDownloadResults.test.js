import { buildSite } from '../../../../test/fixtures';
import { startScenario } from '../../../../test/support/downloads';
import { createI18n } from '../../../i18n/i18n';
import { announceDownloadResults } from './announceDownloadResults';

async function startListening() {
  const app = await startScenario({ sites: [buildSite({ slug: 'delphi' })] });
  const messages = [];
  const accessibility = { announce: (message) => messages.push(message) };
  announceDownloadResults({ downloads: app.downloads, i18n: createI18n('en'), accessibility });
  return { app, messages };
}

test('announces a finished download once', async () => {
  const { app, messages } = await startListening();

  await app.download('delphi');

  expect(messages).toEqual(['Delphi: Ready offline']);
});

test('announces why a download failed', async () => {
  const { app, messages } = await startListening();
  app.controls.setState({ freeSpaceBytes: 0 });

  await app.download('delphi', 'failed');

  expect(messages).toEqual(['Delphi: Not enough space']);
});

test('announces why a download waits', async () => {
  const { app, messages } = await startListening();
  app.controls.setState({ networkType: 'cellular' });

  await app.downloads.download('delphi');

  expect(messages).toEqual(['Delphi: Waiting for Wi-Fi']);
});
