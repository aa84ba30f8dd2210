import { ContentImage } from '../../../components/ContentImage';
import { radii } from '../../../theme';
import { useFileUris } from '../useFileUris';

export function SiteThumbnail({ site, size }) {
  const { getImageUri } = useFileUris(site.slug);
  const shape = { width: size, height: size, borderRadius: radii.thumbnail };
  return <ContentImage uri={getImageUri(site.coverThumbnailKey)} placeholder={site.coverPlaceholder} style={shape} />;
}
