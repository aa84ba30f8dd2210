import { LANGUAGES, SIGN_LANGUAGE, getContentLanguage } from '@meandros/protocol';
import { ConversionCache } from './media/ConversionCache.js';
import { DISCARDING_FILE_STORE } from './output/describeFile.js';
import { convertSource } from './release/convertSource.js';
import { addContentVersion, buildCatalogue } from './release/versions.js';
import { readSource } from './source/readSource.js';

function measureLanguage({ site, details }, language) {
  const contentLanguage = getContentLanguage(language);
  const durations = details.points.flatMap((point) => point.audioDurationsSeconds[contentLanguage] ?? []);
  return {
    language,
    textCount: details.points.filter((point) => point.texts[contentLanguage]).length,
    audioCount: durations.length,
    audioSeconds: durations.reduce((sum, duration) => sum + duration, 0),
    signVideoCount:
      language === SIGN_LANGUAGE ? details.points.filter((point) => point.signVideoKey).length : undefined,
    downloadBytes: site.packageSizeBytesByLanguage[language],
  };
}

/** Runs every check and conversion of publish without writing, and returns each site's coverage per language. */
export async function validate({ sourceDirectory, onProgress }) {
  const options = { cache: new ConversionCache(), fileStore: DISCARDING_FILE_STORE, onProgress };
  const source = await readSource(sourceDirectory);
  const { packages } = await convertSource(source, options);

  // Building the catalogue checks its size limit.
  const now = new Date();
  const sites = packages.map(({ site }) => addContentVersion(site, [], now));
  buildCatalogue({ attribution: source.attribution, sites }, undefined, now);

  return packages.map((sitePackage) => ({
    slug: sitePackage.site.slug,
    pointCount: sitePackage.site.pointCount,
    languages: LANGUAGES.map((language) => measureLanguage(sitePackage, language)),
  }));
}
