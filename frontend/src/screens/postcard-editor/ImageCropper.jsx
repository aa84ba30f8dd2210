import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CropZoom } from 'react-native-zoom-toolkit';
import { clamp } from '../../common/clamp';
import { useAdapters } from '../../common/ServicesContext';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_CROP_SCALE } from '../../features/postcards/crop';
import { colors, spacing } from '../../theme';

const ZOOM_STEP = 0.5;
const NO_ROTATION = { rotate: 0, rotateX: 0, rotateY: 0 };

export function ImageCropper({ source, crop, size, onChange }) {
  const { t } = useTranslation();
  const { fileStorage } = useAdapters();
  const cropperRef = useRef(null);

  useEffect(() => {
    const transform = {
      scale: crop.scale,
      translateX: crop.offsetX * size.width,
      translateY: crop.offsetY * size.width,
    };
    cropperRef.current.setTransformState({ ...transform, ...NO_ROTATION }, false);
  }, [crop, size.width]);

  function handleGestureEnd() {
    if (!cropperRef.current) return;
    const { scale, translateX, translateY } = cropperRef.current.getState();
    onChange({ scale, offsetX: translateX / size.width, offsetY: translateY / size.width });
  }

  function zoomBy(step) {
    const scale = clamp(crop.scale + step, 1, MAX_CROP_SCALE);
    onChange({ scale, offsetX: (crop.offsetX * scale) / crop.scale, offsetY: (crop.offsetY * scale) / crop.scale });
  }

  return (
    <View style={styles.cropper}>
      <View accessible role="img" aria-label={t('postcard_editor.chosen_image')} style={[styles.frame, size]}>
        <CropZoom
          ref={cropperRef}
          cropSize={size}
          resolution={source}
          maxScale={MAX_CROP_SCALE}
          panMode="clamp"
          scaleMode="clamp"
          onGestureEnd={handleGestureEnd}
        >
          <Image
            source={{ uri: fileStorage.getUri(source.uri) }}
            accessibilityLabel=""
            cachePolicy="memory"
            allowDownscaling={false}
            style={styles.image}
          />
        </CropZoom>
      </View>
      <View style={styles.tools}>
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t('postcard_editor.crop_hint')}
        </Text>
        <IconButton
          icon="minus"
          label={t('postcard_editor.zoom_out')}
          disabled={crop.scale <= 1}
          onPress={() => zoomBy(-ZOOM_STEP)}
        />
        <IconButton
          icon="plus"
          label={t('postcard_editor.zoom_in')}
          disabled={crop.scale >= MAX_CROP_SCALE}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cropper: { gap: spacing.md },
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: spacing.xs, backgroundColor: colors.border },
  image: { flex: 1 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  hint: { flex: 1 },
});
