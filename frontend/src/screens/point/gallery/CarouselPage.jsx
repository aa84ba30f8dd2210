import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContentImage } from '../../../components/ContentImage';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { colors, spacing } from '../../../theme';

export function CarouselPage({ image, width, onPress }) {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View style={[styles.page, styles.failure, { width }]}>
        <ContentImage placeholder={image.placeholder} style={StyleSheet.absoluteFill} />
        {image.isReachable ? (
          <Notice
            isError
            message={t('gallery.error')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        ) : (
          <Notice icon="cloud-off-outline" message={t('gallery.offline')} />
        )}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={image.altText}
      accessibilityHint={t('gallery.open')}
      onPress={onPress}
      style={[styles.page, { width }]}
    >
      <ContentImage
        uri={image.uri}
        placeholder={image.placeholder}
        portraitFit="contain"
        onError={() => setHasFailed(true)}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  image: { backgroundColor: colors.surfaceInverse },
  failure: { paddingTop: 2 * spacing.xl, paddingHorizontal: spacing.page, justifyContent: 'center' },
});
