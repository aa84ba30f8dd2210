import { once } from 'node:events';
import http from 'node:http';
import { CATALOGUE_PATH, getManifestPath, getSiteFilePath, LANGUAGES } from '@meandros/protocol';
import { buildCatalogue } from '../fixtures/buildCatalogue';
import { sendReply } from './faults';

const toJsonBuffer = (value) => Buffer.from(JSON.stringify(value));

function createReply(body, rangeHeader) {
  if (!body) return { status: 404, body: Buffer.from('Not found') };
  if (!rangeHeader) return { status: 200, body };

  const [, first, last] = /^bytes=(\d+)-(\d*)$/.exec(rangeHeader);
  const start = Number(first);
  const end = Math.min(Number(last || Infinity), body.length - 1);
  if (start > end) return { status: 416, body: Buffer.alloc(0) };
  const headers = { 'Content-Range': `bytes ${start}-${end}/${body.length}` };
  return { status: 206, headers, body: body.subarray(start, end + 1) };
}

/** The content service on a free local port, serving sites from buildSite and the faults of faults.js. */
export async function startFakeContentServer() {
  const bodiesByUrl = new Map();
  const requests = [];
  const activeFaults = new Set();
  let catalogueVersion = 0;

  function takeFault(request) {
    const entry = [...activeFaults].find(({ matches }) => matches(request));
    if (!entry) return sendReply;
    entry.remainingCount -= 1;
    if (entry.remainingCount === 0) activeFaults.delete(entry);
    return entry.fault;
  }

  const server = http.createServer(({ method, url, headers }, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*').setHeader('Access-Control-Allow-Headers', '*');
    if (method === 'OPTIONS') return response.end();

    const file = bodiesByUrl.get(url);
    const reply = createReply(file, headers.range);
    const request = { url, headers, sizeBytes: reply.body.length };
    requests.push(request);
    takeFault(request)(response, { ...reply, file });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Replaces the catalogue and the manifests. Files of earlier versions stay, unless prune is set. */
  function publish(builtSites, { version = catalogueVersion + 1, attribution, prune = false } = {}) {
    catalogueVersion = version;
    for (const url of bodiesByUrl.keys()) if (prune || url.endsWith('/manifest.json')) bodiesByUrl.delete(url);
    for (const { slug, files, manifests } of builtSites) {
      for (const [fileKey, body] of files) bodiesByUrl.set(`/${getSiteFilePath(slug, fileKey)}`, body);
      for (const language of LANGUAGES) {
        bodiesByUrl.set(`/${getManifestPath(slug, language)}`, toJsonBuffer(manifests[language]));
      }
    }
    bodiesByUrl.set(`/${CATALOGUE_PATH}`, toJsonBuffer(buildCatalogue(builtSites, { version, attribution })));
  }

  /**
   * Answers the next count requests that match with fault. match is part of a URL or a function of the request.
   * Returns a function that removes the fault.
   */
  function addFault(match, fault, { count = Infinity } = {}) {
    const matches = typeof match === 'string' ? (request) => request.url.includes(match) : match;
    const entry = { matches, fault, remainingCount: count };
    activeFaults.add(entry);
    return () => activeFaults.delete(entry);
  }

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  publish([]);
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    publish,
    addFault,
    clearFaults: () => activeFaults.clear(),
    dropConnections: () => server.closeAllConnections(),
    close,
  };
}
