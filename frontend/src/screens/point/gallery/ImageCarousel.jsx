import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { clamp } from '../../../common/clamp';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, radii, spacing } from '../../../theme';
import { CarouselPage } from './CarouselPage';
import { ImageViewer } from './ImageViewer';

export function ImageCarousel({ images, bottomInset, style }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [pageIndex, setPageIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = clamp(pageIndex, 0, images.length - 1);

  function handleLayout({ nativeEvent }) {
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return (
    <View onLayout={handleLayout} style={style}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setPageIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {images.map((image, imageIndex) => (
          <CarouselPage
            key={`${imageIndex}/${image.uri}/${image.isReachable}`}
            image={image}
            width={width}
            onPress={() => setIsViewerOpen(true)}
          />
        ))}
      </ScrollView>
      <View aria-hidden style={[styles.counter, { bottom: bottomInset + spacing.md }]}>
        <Icon name="arrow-expand" size={14} color="textInverse" />
        {images.length > 1 && (
          <Text variant="captionBold" color="textInverse" maxFontSizeMultiplier={1.3}>
            {t('gallery.position', { index: index + 1, total: images.length })}
          </Text>
        )}
      </View>
      {isViewerOpen && <ImageViewer images={images} initialIndex={index} onClose={() => setIsViewerOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    right: spacing.page,
    minHeight: 30,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
});
