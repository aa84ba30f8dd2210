import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAdapters } from '../../../common/ServicesContext';
import { ContentImage } from '../../../components/ContentImage';
import { FullScreenModal } from '../../../components/FullScreenModal';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, layout, radii, spacing } from '../../../theme';
import { getSubtitleText } from './parseSubtitles';
import { useVideoPlayback } from './useVideoPlayback';
import { VideoControls } from './VideoControls';

const MAX_WINDOW_HEIGHT_FRACTION = 0.5;

/** Subtitles and full screen are drawn here, because the native full screen cannot show a sidecar WebVTT file. */
export function VideoPlayer({ label, uri, posterUri, cues, isSignVideo = false, onEnd }) {
  const { t } = useTranslation();
  const { VideoSurface } = useAdapters();
  const { surfaceRef, playback } = useVideoPlayback({ isSignVideo, onEnd });
  const [areSubtitlesOn, setAreSubtitlesOn] = useState(true);
  const inlineSize = {
    width: '100%',
    alignSelf: 'center',
    aspectRatio: 16 / 9,
    maxHeight: useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION,
  };
  const subtitleText = cues && areSubtitlesOn ? getSubtitleText(cues, playback.positionSeconds) : '';

  if (playback.hasFailed) {
    return (
      <Notice
        isError
        message={t('video.error')}
        action={{ label: t('common.retry'), onPress: playback.play }}
        style={isSignVideo && styles.signVideoNotice}
      />
    );
  }
  if (!playback.isMounted) {
    return (
      <Touchable
        aria-label={t('video.play')}
        onPress={playback.play}
        style={[styles.card, styles.centered, inlineSize]}
      >
        {posterUri && <ContentImage uri={posterUri} style={StyleSheet.absoluteFill} />}
        <View style={[styles.playIcon, styles.centered]}>
          <Icon name="play" size={36} />
        </View>
      </Touchable>
    );
  }

  const player = (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={[styles.centered, playback.isFullScreen ? styles.fill : inlineSize]}
      >
        <VideoSurface
          key={uri}
          ref={surfaceRef}
          uri={uri}
          isSilent={isSignVideo}
          rate={playback.rate}
          startSeconds={playback.positionSeconds}
          shouldAutoplay={playback.shouldAutoplay}
          onChange={playback.handleSurfaceChange}
        />
        {playback.isLoading && (
          <ActivityIndicator aria-hidden size="large" color={colors.accent} style={StyleSheet.absoluteFill} />
        )}
        {subtitleText !== '' && (
          <Text color="textInverse" maxFontSizeMultiplier={1.5} style={styles.subtitle}>
            {subtitleText}
          </Text>
        )}
      </View>
      <VideoControls
        playback={playback}
        areSubtitlesOn={areSubtitlesOn}
        onToggleSubtitles={cues && (() => setAreSubtitlesOn(!areSubtitlesOn))}
      />
    </>
  );

  if (!playback.isFullScreen) return <View style={isSignVideo ? layout.column : styles.card}>{player}</View>;

  return (
    <View style={[styles.card, inlineSize]}>
      <FullScreenModal label={label} onClose={() => playback.setFullScreen(false)}>
        {player}
      </FullScreenModal>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceInverse },
  centered: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
  playIcon: { width: 62, height: 62, borderRadius: radii.full, backgroundColor: colors.accent },
  signVideoNotice: { margin: spacing.page },
  subtitle: {
    position: 'absolute',
    bottom: spacing.sm,
    maxWidth: '94%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    overflow: 'hidden',
    textAlign: 'center',
    borderRadius: spacing.sm,
    backgroundColor: colors.scrimStrong,
  },
});
