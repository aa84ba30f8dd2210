import { findCatalogueSizeProblems } from '../catalogueSize.js';
import { createUniquenessCheck, parseRegion, parseSiteType, parseSlug } from './cellParsers.js';
import { readSiteBounds, readSitePosition } from './coordinates.js';
import { readBoundary } from './readBoundary.js';
import { readSiteTables } from './readSiteTables.js';
import { SiteMedia } from './SiteMedia.js';
import { SourceDirectory } from './SourceDirectory.js';
import { CATALOGUE_TABLE, SITES_TABLE } from './tables.js';

function readSiteRow(row) {
  return {
    slug: row.read('slug', parseSlug),
    type: row.read('type', parseSiteType),
    region: row.read('region', parseRegion),
    names: row.readLanguages('name'),
    descriptions: row.readLanguages('description'),
    openingNotes: row.readLanguages('opening_notes'),
    position: readSitePosition(row),
    bounds: readSiteBounds(row),
  };
}

async function readSiteFiles(site, row, sourceDirectory) {
  const media = new SiteMedia(sourceDirectory, site.slug);
  const cover = row.read('cover_image', media.createParser('image'));
  const overlay = row.read('overlay_image', media.createParser('overlay'));
  const boundary = row.read('boundary_file', (fileName) => readBoundary(sourceDirectory.getFile(site.slug, fileName)));
  const tables = await readSiteTables(site, sourceDirectory, media);
  return { cover, overlay, boundary, ...tables, assets: media.assets };
}

/** Reads every spreadsheet of a source directory. The sites are complete only when problems is empty. */
export async function readSource(directory) {
  const problems = [];
  const sourceDirectory = new SourceDirectory(directory, problems);
  const [catalogueRow] = (await sourceDirectory.readTable('.', CATALOGUE_TABLE)) ?? [];
  const attribution = catalogueRow?.readLanguages('attribution') ?? {};

  const checkSlug = createUniquenessCheck('slug');
  const sites = [];
  for (const row of (await sourceDirectory.readTable('.', SITES_TABLE)) ?? []) {
    const site = readSiteRow(row);
    if (site.slug && checkSlug(row, site.slug))
      sites.push({ ...site, ...(await readSiteFiles(site, row, sourceDirectory)) });
  }

  // These fields are a lower bound of the catalogue's size, known before any media is converted.
  const siteTexts = sites.map(({ names, descriptions, openingNotes, boundary }) => [
    names,
    descriptions,
    openingNotes,
    boundary,
  ]);
  return { attribution, sites, problems: [...problems, ...findCatalogueSizeProblems([attribution, siteTexts])] };
}
