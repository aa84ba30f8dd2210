import { useFileUris } from './useFileUris';
import { useLocalize } from '../preferences/usePreference';

/** The point's images as { imageKey, uri, placeholder, altText, credit, isReachable }. */
export function usePointImages(point, details) {
  const localize = useLocalize();
  const { getImageUri, getMediaUri } = useFileUris(point.siteId);
  return point.imageKeys.map((imageKey) => {
    const { placeholder, altTexts = {}, credit } = details.images[imageKey] ?? {};
    return {
      imageKey,
      uri: getImageUri(imageKey),
      placeholder,
      altText: localize(altTexts) ?? localize(point.titles),
      credit,
      isReachable: getMediaUri(imageKey) !== null,
    };
  });
}
