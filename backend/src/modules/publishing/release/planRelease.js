import { getManifestPath, LANGUAGES } from '@meandros/protocol';
import { addContentVersion, buildCatalogue } from './versions.js';

function planSiteRelease(sitePackage, { output, previousCatalogue, now }) {
  const { slug } = sitePackage.site;
  const previousSite = previousCatalogue?.sites.find((site) => site.slug === slug);
  const manifestSites = LANGUAGES.map((language) => output.readJson(getManifestPath(slug, language))?.site);
  return {
    ...sitePackage,
    previousSite,
    site: addContentVersion(sitePackage.site, [previousSite, ...manifestSites].filter(Boolean), now),
    newFiles: sitePackage.files.filter((file) => !output.isPublished(slug, file)),
  };
}

/** Compares the packages with the output directory, and gives versions to them and to the catalogue. Writes nothing. */
export function planRelease({ attribution, packages }, { output, previousCatalogue, now }) {
  const siteReleases = packages.map((sitePackage) => planSiteRelease(sitePackage, { output, previousCatalogue, now }));
  const catalogue = buildCatalogue(
    { attribution, sites: siteReleases.map(({ site }) => site) },
    previousCatalogue,
    now,
  );
  return { catalogue, previousCatalogue, siteReleases };
}
