import { existsSync, readdirSync } from 'node:fs';
import { isIndexPath, isSiteFilePath } from '../../../common/publishedPaths.js';
import { STATE_DIRECTORY } from './OutputDirectory.js';

const RECORD_PATH = `${STATE_DIRECTORY}/unreferenced.json`;

function listFiles(output, directory) {
  if (!existsSync(output.resolvePath(directory))) return [];
  return readdirSync(output.resolvePath(directory), { withFileTypes: true }).flatMap((entry) =>
    entry.isDirectory() ? listFiles(output, `${directory}/${entry.name}`) : `${directory}/${entry.name}`,
  );
}

/** Records since when each published file outside referencedPaths has been unreferenced, and returns that record. */
export async function recordUnreferencedFiles(output, referencedPaths, now) {
  const previousTimesByPath = output.readJson(RECORD_PATH) ?? {};
  const entries = listFiles(output, 'sites')
    .filter((filePath) => !referencedPaths.has(filePath) && (isSiteFilePath(filePath) || isIndexPath(filePath)))
    .map((filePath) => [filePath, previousTimesByPath[filePath] ?? now.getTime()]);

  const timesByPath = Object.fromEntries(entries);
  await output.writeJson(RECORD_PATH, timesByPath);
  return timesByPath;
}
