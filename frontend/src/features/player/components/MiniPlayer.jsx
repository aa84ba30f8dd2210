import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPointHref } from '../../../common/navigation';
import { useServices } from '../../../common/ServicesContext';
import { useFormatters } from '../../../common/useFormatters';
import { ContentImage } from '../../../components/ContentImage';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, shadows, spacing } from '../../../theme';
import { useFileUris } from '../../points/useFileUris';
import { isActiveStatus } from '../createPlayer';
import { MINI_PLAYER_HEIGHT } from '../useDockHeight';
import { usePlayer, useTrackPosition } from '../usePlayer';

const MAX_FONT_SCALE = 1.3;

export function MiniPlayer({ track }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const { getMediaUri } = useFileUris(track.point.siteId);
  const status = usePlayer((state) => state.status);
  const isActive = isActiveStatus(status);

  // A streamed file can have been downloaded since the track was made.
  const handlePlay = () => player.play({ ...track, uri: getMediaUri(track.fileKey) ?? track.uri });

  return (
    <View style={styles.player}>
      <Touchable
        aria-label={track.metadata.title}
        onPress={() => router.push(`${getPointHref(track.point.siteId, track.point.code)}?autoplay=off`)}
        style={styles.summary}
      >
        <ContentImage uri={track.metadata.artworkUrl} style={styles.artwork} />
        <View style={styles.labels}>
          <Text variant="bodyBold" color="textInverse" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {track.metadata.title}
          </Text>
          <StatusLine track={track} hasFailed={status === 'error'} />
        </View>
      </Touchable>
      <IconButton
        variant="plain"
        color="accent"
        iconSize={30}
        icon={isActive ? 'pause' : 'play'}
        label={isActive ? t('player.pause') : t('player.play')}
        onPress={isActive ? player.pause : handlePlay}
      />
      <IconButton
        variant="plain"
        color="textInverseMuted"
        icon="close"
        label={t('player.stop')}
        onPress={player.stop}
      />
      <ProgressLine track={track} />
    </View>
  );
}

function StatusLine({ track, hasFailed }) {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  const remainingSeconds = track.durationSeconds - useTrackPosition(track);
  return (
    <Text
      variant="caption"
      color={hasFailed ? 'dangerInverse' : 'textInverseMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {hasFailed ? t('player.error') : t('player.remaining', { time: formatClock(remainingSeconds) })}
    </Text>
  );
}

function ProgressLine({ track }) {
  const percent = (100 * useTrackPosition(track)) / track.durationSeconds;
  return <View style={[styles.progress, { width: `${percent}%` }]} />;
}

const styles = StyleSheet.create({
  player: {
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
    ...shadows.floating,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    paddingLeft: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  artwork: { width: 44, height: 44, borderRadius: spacing.md },
  labels: { flex: 1 },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
});
