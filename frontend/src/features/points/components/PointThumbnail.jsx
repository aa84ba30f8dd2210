import { StyleSheet, View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage';
import { Logo } from '../../../components/Logo';
import { colors, radii } from '../../../theme';
import { getMainImage } from '../pointRules';
import { useFileUris } from '../useFileUris';

export function PointThumbnail({ point, details, size, borderRadius = radii.thumbnail }) {
  const { getImageUri } = useFileUris(point.siteId);
  const image = getMainImage(point, details);
  const shape = { width: size, height: size, borderRadius };

  if (!image) {
    return (
      <View style={[styles.symbol, shape]}>
        <Logo size={size * 0.4} color="accentText" />
      </View>
    );
  }
  return <ContentImage uri={getImageUri(image.thumbnailKey)} placeholder={image.placeholder} style={shape} />;
}

const styles = StyleSheet.create({
  symbol: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentContainer },
});
