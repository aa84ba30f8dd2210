import os from 'node:os';
import pLimit from 'p-limit';
import { InputError } from '../../../common/errors.js';
import { isCopied, loadConverter } from './converters.js';

// A conversion also waits for the disk and the main thread, so two a core keep every core busy.
const DEFAULT_CONCURRENCY = os.availableParallelism() * 2;
const LARGE_FILE_BYTES = 20_000_000;
const MAX_LARGE_COPY_COUNT = 2;

/**
 * Large files start first, so that one long video does not run alone at the end. A copy holds its file in memory and
 * gains nothing from more cores, so large copies have a lower limit.
 */
function runInParallel(assets, concurrency, runTask) {
  const limitLargeCopies = pLimit(MAX_LARGE_COPY_COUNT);
  const isLarge = (asset) => asset.file.sizeBytes > LARGE_FILE_BYTES;
  // The workers share one iterator, because a queued promise for each of 80,000 files is a large part of the heap.
  const queue = assets.toSorted((first, second) => isLarge(second) - isLarge(first)).values();

  async function runWorker() {
    for (const asset of queue) {
      await (isLarge(asset) && isCopied(asset.converterName) ? limitLargeCopies(runTask, asset) : runTask(asset));
    }
  }

  return Promise.all(Array.from({ length: concurrency }, runWorker));
}

/** Runs processAsset on every asset and returns the problems. Any other error is thrown once nothing is running. */
async function processAssets(assets, processAsset, { concurrency = DEFAULT_CONCURRENCY, onProgress }) {
  const problems = [];
  let fatalError;
  let completedCount = 0;

  await runInParallel(assets, concurrency, async (asset) => {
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
    await cache.addConversion(asset);
    convertedCount += 1;
  }

  const changedAssets = assets.filter((asset) => !restoreConversion(asset));
  const problems = await processAssets(changedAssets, convertAsset, options);
  return { problems, convertedCount };
}
