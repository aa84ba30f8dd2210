import os from 'node:os';
import pLimit from 'p-limit';
import { InputError } from '../../../common/errors.js';
import { loadConverter } from './converters.js';

// A conversion also waits for the disk and the main thread, so two a core keep every core busy.
const DEFAULT_CONCURRENCY = os.availableParallelism() * 2;

/** Runs processAsset on every asset and returns the problems. Any other error is thrown once nothing is running. */
async function processAssets(assets, processAsset, { concurrency = DEFAULT_CONCURRENCY, onProgress }) {
  const problems = [];
  let fatalError;
  let completedCount = 0;

  // Starting the largest files first keeps one long video from running alone at the end.
  const sortedAssets = assets.toSorted((first, second) => second.file.sizeBytes - first.file.sizeBytes);
  await pLimit(concurrency).map(sortedAssets, async (asset) => {
    if (fatalError) return;
    try {
      await processAsset(asset);
    } catch (error) {
      if (error instanceof InputError)
        problems.push({ ...asset.location, message: `${asset.file.relativePath}: ${error.message}` });
      else fatalError = error;
    }
    completedCount += 1;
    onProgress?.({ completedCount, totalCount: assets.length });
  });

  if (fatalError) throw fatalError;
  return problems;
}

/** Finds the problems of the assets that were never converted, in a fraction of the time that conversion takes. */
export function checkAssets(assets, { cache, ...options }) {
  const uncachedAssets = assets.filter((asset) => !cache.findConversion(asset));
  return processAssets(
    uncachedAssets,
    async ({ converterName, file }) => (await loadConverter(converterName)).checkFile(file),
    options,
  );
}

/** Sets asset.conversion on every asset, converting only those whose cached result is absent or lost its files. */
export async function convertAssets(assets, { cache, fileStore, ...options }) {
  let convertedCount = 0;

  function restoreConversion(asset) {
    const conversion = cache.findConversion(asset);
    const isUsable = conversion && Object.values(conversion.files).every((file) => fileStore.hasFile(asset.slug, file));
    if (isUsable) asset.conversion = conversion;
    return isUsable;
  }

  async function convertAsset(asset) {
    await cache.hashSource(asset);
    if (restoreConversion(asset)) return;

    const converter = await loadConverter(asset.converterName);
    const store = { addBuffer: (buffer, extension) => fileStore.addFile(asset.slug, buffer, extension) };
    asset.conversion = await converter.convertFile(asset.file, store);
    cache.addConversion(asset);
    convertedCount += 1;
  }

  const changedAssets = assets.filter((asset) => !restoreConversion(asset));
  const problems = await processAssets(changedAssets, convertAsset, options);
  return { problems, convertedCount };
}
