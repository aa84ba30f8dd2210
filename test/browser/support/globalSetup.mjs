import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';
import { publish } from '@meandros/backend/src/modules/publishing/publish.js';
import { ROOT_DIRECTORY } from '../../../dev/expo.mjs';
import { exportPreview, startPreviewServer } from './previewServer.mjs';

/**
 * Exports the preview and publishes the sample catalogue once for all browser tests.
 * PREVIEW_DIRECTORY and CONTENT_DIRECTORY name existing ones to use instead.
 */
export default async function setUpPreview() {
  // Expo exports only to a directory inside the project.
  const parentDirectory = path.join(ROOT_DIRECTORY, 'dev/.expo');
  mkdirSync(parentDirectory, { recursive: true });
  const workDirectory = mkdtempSync(path.join(parentDirectory, 'browser-tests-'));
  const previewDirectory = process.env.PREVIEW_DIRECTORY ?? path.join(workDirectory, 'preview');
  const contentDirectory = process.env.CONTENT_DIRECTORY ?? path.join(workDirectory, 'content');

  await Promise.all([
    process.env.PREVIEW_DIRECTORY ?? exportPreview(previewDirectory),
    process.env.CONTENT_DIRECTORY ??
      publish({ sourceDirectory: path.join(ROOT_DIRECTORY, 'dev/content'), outputDirectory: contentDirectory }),
  ]);
  const server = await startPreviewServer({ previewDirectory, contentDirectory });
  process.env.PREVIEW_URL = server.url;

  return () => {
    server.close();
    rmSync(workDirectory, { recursive: true });
  };
}
