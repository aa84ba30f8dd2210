import { InvalidContentError } from '../../../common/errors.js';
import { checkAssets, convertAssets } from '../media/convertAssets.js';
import { buildPackage } from './buildPackage.js';

/** Converts a source's media and builds its site packages, or throws an InvalidContentError with every problem. */
export async function convertSource(source, { fileStore, ...options }) {
  const assets = source.sites.flatMap((site) => site.assets);
  if (source.problems.some((problem) => problem.isLimit)) throw new InvalidContentError(source.problems);
  if (source.problems.length > 0) {
    throw new InvalidContentError([...source.problems, ...(await checkAssets(assets, options))]);
  }

  const { problems, convertedCount } = await convertAssets(assets, { fileStore, ...options });
  if (problems.length > 0) throw new InvalidContentError(problems);

  const packages = [];
  for (const site of source.sites) packages.push(await buildPackage(site, fileStore));
  return { packages, convertedCount };
}
