import { getContentLanguage, getLocalizedValue, resolveLanguage } from '@meandros/protocol';
import { getMainImage } from '../points/pointRules';

/** The id follows the requested language, so an update or a change of network does not replace a playing track. */
export function getTrackId(point, language) {
  return `${point.siteId}/${point.id}/${getContentLanguage(language)}`;
}

/** Chooses the point's narration among the files that getMediaUri can reach, or returns null when there is none. */
export function createTrack({ site, details, point, language, getMediaUri }) {
  const reachableKeys = Object.fromEntries(
    Object.entries(point.audioKeys).filter(([, fileKey]) => getMediaUri(fileKey)),
  );
  const audioLanguage = resolveLanguage(reachableKeys, language);
  if (!audioLanguage) return null;

  const fileKey = point.audioKeys[audioLanguage];
  const thumbnailKey = getMainImage(point, details)?.thumbnailKey ?? site.coverThumbnailKey;
  return {
    id: getTrackId(point, language),
    point,
    fileKey,
    uri: getMediaUri(fileKey),
    language: audioLanguage,
    durationSeconds: point.audioDurationsSeconds[audioLanguage],
    metadata: {
      title: `${point.code} · ${getLocalizedValue(point.titles, language)}`,
      artist: getLocalizedValue(site.names, language),
      artworkUrl: getMediaUri(thumbnailKey) ?? undefined,
    },
  };
}
