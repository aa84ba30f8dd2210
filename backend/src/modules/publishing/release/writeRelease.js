import { CATALOGUE_PATH, getManifestPath, getSiteFilePath, LANGUAGES } from '@meandros/protocol';
import pLimit from 'p-limit';
import { recordUnreferencedFiles } from '../output/unreferencedFiles.js';

const CONCURRENT_SITE_COUNT = 8;

async function publishFiles({ site, newFiles }, output) {
  for (const file of newFiles) await output.publishStagedFile(site.slug, file);
}

async function writeManifests({ site, filesByLanguage }, output) {
  for (const language of LANGUAGES) {
    await output.writeJson(getManifestPath(site.slug, language), { site, files: filesByLanguage[language] });
  }
}

function listReferencedPaths({ site, files }) {
  return [
    ...LANGUAGES.map((language) => getManifestPath(site.slug, language)),
    ...files.map((file) => getSiteFilePath(site.slug, file.path)),
  ];
}

/** Writes files, then manifests, then the catalogue, so that nothing ever refers to something that is not there yet. */
export async function writeRelease({ catalogue, siteReleases }, output, now) {
  const limit = pLimit(CONCURRENT_SITE_COUNT);
  await limit.map(siteReleases, (siteRelease) => publishFiles(siteRelease, output));
  await limit.map(siteReleases, (siteRelease) => writeManifests(siteRelease, output));
  await output.writeJson(CATALOGUE_PATH, catalogue);

  await recordUnreferencedFiles(output, new Set(siteReleases.flatMap(listReferencedPaths)), now);
  await output.removeWorkingFiles();
}
