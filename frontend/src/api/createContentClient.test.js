import { MAX_CATALOGUE_BYTES } from '@meandros/protocol';
import { buildCatalogue, buildSite } from '../../../test/fixtures';
import { createContentClient } from './createContentClient';

const delphi = buildSite({ slug: 'delphi' });

function createClient({ status = 200, body = '', text = async () => body }) {
  const network = { fetch: jest.fn(async () => ({ status, text })) };
  return { network, client: createContentClient({ contentUrl: 'https://content.example/guide/', network }) };
}

afterEach(() => jest.useRealTimers());

test('builds a file URL under a content URL that ends with a slash', () => {
  const { client } = createClient({});

  expect(client.getFileUrl('delphi', 'files/a.m4a')).toBe('https://content.example/guide/sites/delphi/files/a.m4a');
});

test('asks for a revalidated catalogue and sends no cookie', async () => {
  const { client, network } = createClient({ body: JSON.stringify(buildCatalogue([delphi])) });

  await client.fetchCatalogue();

  expect(network.fetch.mock.calls[0][1]).toMatchObject({
    headers: { 'Cache-Control': 'no-cache' },
    credentials: 'omit',
  });
});

test('times out after 10 s on a body that ignores the abort signal', async () => {
  jest.useFakeTimers();
  const { client } = createClient({ text: () => new Promise(() => {}) });

  const result = client.fetchCatalogue().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toBe('Timeout after 10000 ms for catalogue.json');
});

test('rejects a reply other than 200 with its status', async () => {
  const { client } = createClient({ status: 404 });

  await expect(client.fetchText('delphi', 'files/a.svg')).rejects.toMatchObject({ status: 404 });
});

test('refuses a catalogue above the size limit', async () => {
  const { client } = createClient({ body: ' '.repeat(MAX_CATALOGUE_BYTES + 1) });

  await expect(client.fetchCatalogue()).rejects.toThrow('the limit is 8000000 bytes');
});

test('rejects the manifest of another site', async () => {
  const { client } = createClient({ body: JSON.stringify(delphi.manifests.en) });

  await expect(client.fetchManifest('olympia', 'en')).rejects.toThrow('expected slug "olympia", received "delphi"');
});

test('rejects a manifest that does not list the details file', async () => {
  const { client } = createClient({ body: JSON.stringify({ site: delphi.site, files: [] }) });

  await expect(client.fetchManifest('delphi', 'en')).rejects.toThrow('files lacks detailsKey');
});
