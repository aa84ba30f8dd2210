import { once } from 'node:events';
import path from 'node:path';
import { createApp } from '@meandros/backend/src/app.js';
import express from 'express';
import { exportBundle } from '../../../dev/exportBundle.mjs';

// A relative content URL lets one export run on any port.
const CONTENT_PATH = '/content';

export function exportPreview(outputDirectory, extraArgs = []) {
  return exportBundle('dev', ['--platform', 'web', '--output-dir', outputDirectory, ...extraArgs], {
    env: { EXPO_PUBLIC_CONTENT_URL: CONTENT_PATH },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves an exported preview and the real content service on one free local port. */
export async function startPreviewServer({ previewDirectory, contentDirectory }) {
  const app = express()
    .use(CONTENT_PATH, createApp({ contentDirectory }))
    .use(express.static(previewDirectory))
    .use((request, response) => response.sendFile('index.html', { root: path.resolve(previewDirectory) }));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  function close() {
    server.close();
    server.closeAllConnections();
  }
  return { url: `http://127.0.0.1:${server.address().port}`, close };
}
