import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { useAdapters } from '../../common/ServicesContext';
import { useFormatters } from '../../common/useFormatters';
import { ContentImage } from '../../components/ContentImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { POSTCARD_ASPECT_RATIO } from '../../features/postcards/postcardFormat';
import { shadows, spacing } from '../../theme';

export const TILE_MARGIN = 7;

export const PostcardTile = memo(function PostcardTile({ postcard }) {
  const { fileStorage } = useAdapters();
  const date = useFormatters().formatDate(postcard.createdAt);
  return (
    <Touchable
      aria-label={joinLabels(postcard.siteName, date, postcard.caption)}
      onPress={() => router.push(`/postcard/${postcard.id}`)}
      style={styles.tile}
    >
      <ContentImage uri={fileStorage.getUri(postcard.renderedUri)} cachePolicy="memory" style={styles.image} />
      <Text variant="bodyBold" maxFontSizeMultiplier={1.3}>
        {postcard.siteName}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {date}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { marginHorizontal: TILE_MARGIN, marginTop: spacing.xs, marginBottom: spacing.lg },
  image: { aspectRatio: POSTCARD_ASPECT_RATIO, marginBottom: spacing.sm, borderRadius: spacing.xs, ...shadows.card },
});
