import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';
import { POSTCARD_ASPECT_RATIO } from '../postcardFormat';
import { TEMPLATES } from './templates';

const UNITS_PER_WIDTH = 360;

/** Draws card ({ templateId, caption, siteName, imageCredit }) at any width; imageSource is a 3:2 image. */
export function PostcardCard({ ref, card, imageSource, width, onImageDisplay, onImageError }) {
  const Template = TEMPLATES[card.templateId];
  const image = (
    <Image
      source={imageSource}
      accessibilityLabel=""
      cachePolicy="memory"
      onDisplay={onImageDisplay}
      onError={onImageError}
      style={styles.image}
    />
  );
  return (
    <View ref={ref} collapsable={false} style={[styles.card, { width, height: width / POSTCARD_ASPECT_RATIO }]}>
      <Template card={card} image={image} width={width} unit={width / UNITS_PER_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', backgroundColor: colors.surface },
  image: { width: '100%', aspectRatio: POSTCARD_ASPECT_RATIO, flexShrink: 0 },
});
