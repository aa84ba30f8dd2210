import { LANGUAGES } from '@meandros/protocol';
import { computeBounds } from '../source/coordinates.js';
import { buildDetails, getFileKey } from './buildDetails.js';
import { listPackageKeys } from './listPackageKeys.js';

export function sumFileSizes(files) {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

function listPositions({ position, boundary = [], points }) {
  return [
    position,
    ...boundary.map(([lat, lon]) => ({ lat, lon })),
    ...points.flatMap((point) => point.position ?? []),
  ];
}

function buildSite(sourceSite, detailsKey) {
  const { slug, type, names, descriptions, openingNotes, region, position, boundary, cover } = sourceSite;
  return {
    id: slug,
    slug,
    type,
    names,
    descriptions,
    openingNotes,
    region,
    ...position,
    bounds: sourceSite.bounds ?? computeBounds(listPositions(sourceSite)),
    boundary,
    overlayKey: getFileKey(sourceSite.overlay),
    coverImageKey: getFileKey(cover),
    coverThumbnailKey: cover.conversion.files.thumbnail.path,
    coverPlaceholder: cover.conversion.placeholder,
    detailsKey,
    floorIds: sourceSite.floors.map((floor) => floor.id),
    pointCount: sourceSite.points.length,
  };
}

/** Builds one site's catalogue entry, still without contentVersion, its details and its file list per language. */
export async function buildPackage(sourceSite, fileStore) {
  const details = buildDetails(sourceSite);
  const detailsFile = await fileStore.addFile(sourceSite.slug, Buffer.from(JSON.stringify(details)), 'json');
  const site = buildSite(sourceSite, detailsFile.path);

  const mediaFiles = sourceSite.assets.flatMap((asset) => Object.values(asset.conversion.files));
  const filesByKey = new Map([detailsFile, ...mediaFiles].map((file) => [file.path, file]));
  const filesByLanguage = {};
  const packageSizeBytesByLanguage = {};
  for (const language of LANGUAGES) {
    filesByLanguage[language] = listPackageKeys(site, details, language).map((fileKey) => filesByKey.get(fileKey));
    packageSizeBytesByLanguage[language] = sumFileSizes(filesByLanguage[language]);
  }

  const packageSizeBytes = Math.max(...Object.values(packageSizeBytesByLanguage));
  return {
    site: { ...site, packageSizeBytes, packageSizeBytesByLanguage },
    details,
    files: [...filesByKey.values()],
    filesByLanguage,
  };
}
