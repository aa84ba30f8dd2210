import { CATALOGUE_PATH } from '@meandros/protocol';
import { InputError } from '../../common/errors.js';
import { ConversionCache } from './media/ConversionCache.js';
import { DISCARDING_FILE_STORE } from './output/describeFile.js';
import { OutputDirectory, STATE_DIRECTORY } from './output/OutputDirectory.js';
import { withLock } from './output/withLock.js';
import { convertSource } from './release/convertSource.js';
import { planRelease } from './release/planRelease.js';
import { summarizeRelease } from './release/summarizeRelease.js';
import { writeRelease } from './release/writeRelease.js';
import { readSource } from './source/readSource.js';

const CACHE_PATH = `${STATE_DIRECTORY}/cache.json`;

function checkRemovals(source, previousCatalogue, removedSlugs) {
  const sourceSlugs = source.sites.map((site) => site.slug);
  const listedSlug = removedSlugs.find((slug) => sourceSlugs.includes(slug));
  if (listedSlug) throw new InputError(`--remove-site ${listedSlug}: delete the site's row from sites.csv first.`);

  const missingSlugs = (previousCatalogue?.sites ?? [])
    .map((site) => site.slug)
    .filter((slug) => !sourceSlugs.includes(slug) && !removedSlugs.includes(slug));
  if (missingSlugs.length > 0) {
    throw new InputError(
      `These published sites are not in sites.csv: ${missingSlugs.join(', ')}. Nothing was published.\n` +
        `To withdraw them, add: ${missingSlugs.map((slug) => `--remove-site ${slug}`).join(' ')}`,
    );
  }
}

async function prepareRelease(source, output, { removedSlugs, now, ...conversionOptions }) {
  const previousCatalogue = output.readJson(CATALOGUE_PATH);
  if (source.problems.length === 0) checkRemovals(source, previousCatalogue, removedSlugs);

  const { packages, convertedCount } = await convertSource(source, conversionOptions);
  const release = planRelease({ attribution: source.attribution, packages }, { output, previousCatalogue, now });
  return { release, summary: { ...summarizeRelease(release, output), convertedCount } };
}

/**
 * Publishes sourceDirectory into outputDirectory and returns a summary of the changes. Throws an InputError, and leaves
 * the served content as it was, when the source is invalid, drops a site outside removedSlugs, or the lock is held.
 */
export async function publish({
  sourceDirectory,
  outputDirectory,
  removedSlugs = [],
  isDryRun = false,
  concurrency,
  onProgress,
  now = new Date(),
}) {
  const source = await readSource(sourceDirectory);
  const output = new OutputDirectory(outputDirectory);
  const options = { removedSlugs, concurrency, onProgress, now };

  // Neither case writes anything, so it needs no lock and creates no output directory.
  if (isDryRun || source.problems.length > 0) {
    const cache = new ConversionCache(output.readJson(CACHE_PATH));
    const { summary } = await prepareRelease(source, output, { ...options, cache, fileStore: DISCARDING_FILE_STORE });
    return summary;
  }

  return withLock(output, async () => {
    const cache = new ConversionCache(output.readJson(CACHE_PATH), (value) => output.writeJson(CACHE_PATH, value));
    const preparation = prepareRelease(source, output, { ...options, cache, fileStore: output });
    // The finished conversions are kept when another file fails.
    const { release, summary } = await preparation.finally(() => cache.save());
    await writeRelease(release, output, now);
    return summary;
  });
}
