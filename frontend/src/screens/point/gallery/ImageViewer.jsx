import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { ContentImage } from '../../../components/ContentImage';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { colors, layout, spacing } from '../../../theme';

const DEFAULT_ASPECT_RATIO = 3 / 2;
const MAX_ZOOM_SCALE = 5;

export function ImageViewer({ images, initialIndex, onClose }) {
  const { t } = useTranslation();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const [size, setSize] = useState(useWindowDimensions());
  const { altText, credit } = images[index];
  const renderItem = useCallback((image) => <FittedImage image={image} containerSize={size} />, [size]);

  function showImage(newIndex) {
    galleryRef.current.setIndex(newIndex);
    setIndex(newIndex);
  }

  return (
    <FullScreenModal label={t('gallery.title')} onClose={onClose}>
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.gallery}>
        <Gallery
          ref={galleryRef}
          data={images}
          renderItem={renderItem}
          initialIndex={initialIndex}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
        />
      </View>
      <View style={styles.caption}>
        <Text color="textInverse" maxFontSizeMultiplier={1.3} style={styles.text}>
          {altText}
        </Text>
        {credit && (
          <Text variant="caption" color="textInverseMuted" maxFontSizeMultiplier={1.3} style={styles.text}>
            {credit}
          </Text>
        )}
        {images.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              variant="scrim"
              icon="chevron-left"
              label={t('gallery.previous')}
              disabled={index === 0}
              onPress={() => showImage(index - 1)}
            />
            <Text variant="bodyBold" color="textInverse">
              {t('gallery.position', { index: index + 1, total: images.length })}
            </Text>
            <IconButton
              variant="scrim"
              icon="chevron-right"
              label={t('gallery.next')}
              disabled={index === images.length - 1}
              onPress={() => showImage(index + 1)}
            />
          </View>
        )}
      </View>
    </FullScreenModal>
  );
}

function FittedImage({ image, containerSize }) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const size = fitContainer(aspectRatio, { width: containerSize.width, height: containerSize.height });
  return (
    <ContentImage
      uri={image.uri}
      placeholder={image.placeholder}
      allowDownscaling={false}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={size}
    />
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  caption: { ...layout.column, padding: spacing.lg, gap: spacing.xs, backgroundColor: colors.surfaceInverse },
  text: { textAlign: 'center' },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
