import { getLocalizedValue } from '@meandros/protocol';

function listPointKeys(point, images, language) {
  return [
    ...point.imageKeys.flatMap((imageKey) => [imageKey, images[imageKey].thumbnailKey]),
    getLocalizedValue(point.audioKeys, language),
    point.videoKey,
    ...Object.values(point.subtitleKeys),
    point.signVideoKey,
  ];
}

/** Returns the key of each file that a download in language needs, once, in download order. */
export function listPackageKeys(site, details, language) {
  const fileKeys = [
    site.detailsKey,
    site.coverImageKey,
    site.coverThumbnailKey,
    site.overlayKey,
    ...details.floors.map((floor) => floor.planKey),
    ...details.points.flatMap((point) => listPointKeys(point, details.images, language)),
  ];
  return [...new Set(fileKeys.filter(Boolean))];
}
