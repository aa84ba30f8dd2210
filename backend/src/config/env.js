import { statSync } from 'node:fs';
import { InputError } from '../common/errors.js';
import { resolveUserPath } from '../common/resolveUserPath.js';

const MAX_PORT = 65535;

export function readConfig({ CONTENT_DIRECTORY, PORT = '4000' }) {
  if (!CONTENT_DIRECTORY) throw new InputError('Set CONTENT_DIRECTORY to the output directory of the publish command.');

  const contentDirectory = resolveUserPath(CONTENT_DIRECTORY);
  if (!statSync(contentDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new InputError(`CONTENT_DIRECTORY is not a directory: ${contentDirectory}`);
  }
  if (!/^\d+$/.test(PORT) || Number(PORT) > MAX_PORT) {
    throw new InputError(`PORT must be an integer from 0 to ${MAX_PORT}, received "${PORT}".`);
  }
  return { contentDirectory, port: Number(PORT) };
}
