import { SCHEMA_VERSION } from '@meandros/protocol';
import { InvalidContentError } from '../../../common/errors.js';
import { findCatalogueSizeProblems } from '../catalogueSize.js';

const isSameJson = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Unix time is the lower bound, so that a rebuilt output directory never goes backwards. */
function getNextVersion(previousVersion, now) {
  return Math.max(previousVersion + 1, Math.floor(now.getTime() / 1000));
}

/**
 * publishedSites holds the site's entry in the catalogue and in each manifest. They differ after an interrupted run,
 * and a phone may have installed any of them, so the newest one decides.
 */
export function addContentVersion(site, publishedSites, now) {
  const [newestSite] = publishedSites.toSorted((first, second) => second.contentVersion - first.contentVersion);
  const previousVersion = newestSite?.contentVersion ?? 0;
  const unchangedSite = { ...site, contentVersion: previousVersion };
  return isSameJson(unchangedSite, newestSite)
    ? unchangedSite
    : { ...site, contentVersion: getNextVersion(previousVersion, now) };
}

export function buildCatalogue({ attribution, sites }, previousCatalogue, now) {
  const { version = 0, publishedAt } = previousCatalogue ?? {};
  const catalogue = { schemaVersion: SCHEMA_VERSION, version, publishedAt, attribution, sites };
  if (isSameJson(catalogue, previousCatalogue)) return catalogue;

  const changedCatalogue = { ...catalogue, version: getNextVersion(version, now), publishedAt: now.toISOString() };
  const problems = findCatalogueSizeProblems(changedCatalogue);
  if (problems.length > 0) throw new InvalidContentError(problems);
  return changedCatalogue;
}
