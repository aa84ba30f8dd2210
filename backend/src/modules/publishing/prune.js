import { CATALOGUE_PATH, getManifestPath, getSiteFilePath, LANGUAGES } from '@meandros/protocol';
import { readdir, rm, rmdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { InputError } from '../../common/errors.js';
import { isIndexPath } from '../../common/publishedPaths.js';
import { OutputDirectory } from './output/OutputDirectory.js';
import { recordUnreferencedFiles } from './output/unreferencedFiles.js';
import { withLock } from './output/withLock.js';
import { listPackageKeys } from './release/listPackageKeys.js';

export const RETENTION_DAYS = 7;
const RETENTION_MS = RETENTION_DAYS * 24 * 60 * 60 * 1000;

function readRequiredJson(output, relativePath) {
  const value = output.readJson(relativePath);
  if (!value)
    throw new InputError(
      `${output.resolvePath(relativePath)} is missing or damaged. Publish first. Nothing was deleted.`,
    );
  return value;
}

/** After an interrupted publish, the catalogue and the manifests refer to different files, and both are in use. */
function listReferencedPaths(site, output) {
  const details = readRequiredJson(output, getSiteFilePath(site.slug, site.detailsKey));
  return LANGUAGES.flatMap((language) => {
    const manifestPath = getManifestPath(site.slug, language);
    const manifestKeys = readRequiredJson(output, manifestPath).files.map((file) => file.path);
    const fileKeys = [...listPackageKeys(site, details, language), ...manifestKeys];
    return [manifestPath, ...fileKeys.map((fileKey) => getSiteFilePath(site.slug, fileKey))];
  });
}

/** Deletes a file and the directories that it leaves empty, and returns its size. */
async function deleteFile(filePath) {
  const { size } = await stat(filePath);
  await rm(filePath);
  let directory = path.dirname(filePath);
  while ((await readdir(directory)).length === 0) {
    await rmdir(directory);
    directory = path.dirname(directory);
  }
  return size;
}

/** Deletes the published files that have been unreferenced for RETENTION_DAYS. */
export async function prune({ outputDirectory, now = new Date() }) {
  const output = new OutputDirectory(outputDirectory);
  // Checked before the lock creates its directory, because outputDirectory may be a typing mistake.
  readRequiredJson(output, CATALOGUE_PATH);

  return withLock(output, async () => {
    const { sites } = readRequiredJson(output, CATALOGUE_PATH);
    const referencedPaths = new Set(sites.flatMap((site) => listReferencedPaths(site, output)));
    const timesByPath = await recordUnreferencedFiles(output, referencedPaths, now);
    const unreferencedPaths = Object.keys(timesByPath);
    const expiredPaths = unreferencedPaths.filter((filePath) => now - timesByPath[filePath] >= RETENTION_MS);

    // A withdrawn site's manifests go before the files that they list.
    expiredPaths.sort((first, second) => isIndexPath(second) - isIndexPath(first));
    let deletedBytes = 0;
    for (const filePath of expiredPaths) deletedBytes += await deleteFile(output.resolvePath(filePath));

    return {
      deletedCount: expiredPaths.length,
      deletedBytes,
      retainedCount: unreferencedPaths.length - expiredPaths.length,
    };
  });
}
