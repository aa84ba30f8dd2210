import { useFileUris } from '../../../features/points/useFileUris';
import { useLocalize } from '../../../features/preferences/usePreference';

/** The point's images as { uri, placeholder, altText, credit, isReachable }. The title stands in for missing alt text. */
export function usePointImages(point, details) {
  const localize = useLocalize();
  const { getImageUri, getMediaUri } = useFileUris(point.siteId);
  return point.imageKeys.map((imageKey) => {
    const { placeholder, altTexts = {}, credit } = details.images[imageKey] ?? {};
    return {
      uri: getImageUri(imageKey),
      placeholder,
      altText: localize(altTexts) ?? localize(point.titles),
      credit,
      isReachable: getMediaUri(imageKey) !== null,
    };
  });
}
