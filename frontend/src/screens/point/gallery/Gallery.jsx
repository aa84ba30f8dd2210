import { StyleSheet, View } from 'react-native';
import { useHeroHeight, useToolbarHeight } from '../../../components/HeroLayout';
import { Logo } from '../../../components/Logo';
import { colors, radii } from '../../../theme';
import { ImageCarousel } from './ImageCarousel';
import { usePointImages } from '../../../features/points/usePointImages';

/** The top of the Point screen. The sheet covers its lower edge. */
export function HeroGallery({ point, details }) {
  const images = usePointImages(point, details);
  const heroHeight = useHeroHeight();
  const toolbarHeight = useToolbarHeight();

  if (images.length === 0) {
    return (
      <View style={[styles.symbol, { paddingTop: toolbarHeight }]}>
        <Logo size={56} />
      </View>
    );
  }
  return <ImageCarousel images={images} bottomInset={radii.sheet} style={{ height: heroHeight }} />;
}

/** The images as a card in the page, for when the sign-language video takes the top. */
export function InlineGallery({ point, details }) {
  const images = usePointImages(point, details);
  return images.length > 0 && <ImageCarousel images={images} bottomInset={0} style={styles.card} />;
}

const styles = StyleSheet.create({
  symbol: { paddingBottom: 2 * radii.sheet, alignItems: 'center', backgroundColor: colors.primary },
  card: { aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radii.card },
});
