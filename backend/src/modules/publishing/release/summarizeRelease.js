import { getSiteFilePath } from '@meandros/protocol';
import { sumFileSizes } from './buildPackage.js';

function serializePoints({ points, images }) {
  return new Map(
    points.map((point) => [point.code, JSON.stringify([point, point.imageKeys.map((key) => images[key])])]),
  );
}

function comparePoints(previousDetails, details) {
  const previousPoints = serializePoints(previousDetails);
  const points = serializePoints(details);
  const codes = [...points.keys()];
  return {
    addedCodes: codes.filter((code) => !previousPoints.has(code)),
    changedCodes: codes.filter((code) => previousPoints.has(code) && previousPoints.get(code) !== points.get(code)),
    removedCodes: [...previousPoints.keys()].filter((code) => !points.has(code)),
  };
}

function summarizeUpdate({ site, previousSite, details }, output) {
  const previousDetails = output.readJson(getSiteFilePath(site.slug, previousSite.detailsKey)) ?? { points: [] };
  return { slug: site.slug, ...comparePoints(previousDetails, details) };
}

export function summarizeRelease({ catalogue, previousCatalogue, siteReleases }, output) {
  const slugs = new Set(catalogue.sites.map((site) => site.slug));
  const addedReleases = siteReleases.filter(({ previousSite }) => !previousSite);
  const updatedReleases = siteReleases.filter(
    ({ site, previousSite }) => previousSite && previousSite.contentVersion !== site.contentVersion,
  );
  const newFiles = siteReleases.flatMap((siteRelease) => siteRelease.newFiles);

  return {
    version: catalogue.version,
    hasChanges: catalogue.version !== previousCatalogue?.version,
    addedSites: addedReleases.map(({ site }) => ({ slug: site.slug, pointCount: site.pointCount })),
    updatedSites: updatedReleases.map((siteRelease) => summarizeUpdate(siteRelease, output)),
    removedSlugs: (previousCatalogue?.sites ?? []).map((site) => site.slug).filter((slug) => !slugs.has(slug)),
    unchangedSiteCount: siteReleases.length - addedReleases.length - updatedReleases.length,
    newFileCount: newFiles.length,
    newFileBytes: sumFileSizes(newFiles),
  };
}
