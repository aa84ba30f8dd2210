import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { RateButton } from '../../../features/player/components/RateButton';
import { SeekBar } from '../../../features/player/components/SeekBar';
import { layout, spacing } from '../../../theme';

/** The controls sit under the video, so that they never cover a signer's hands. */
export function VideoControls({ playback, areSubtitlesOn, onToggleSubtitles }) {
  const { t } = useTranslation();
  const { isPlaying, isFullScreen } = playback;
  const buttonProps = { variant: 'plain', color: 'textInverse' };

  return (
    <View style={styles.controls}>
      <View style={styles.seekBar}>
        <SeekBar
          positionSeconds={Math.min(playback.positionSeconds, playback.durationSeconds)}
          durationSeconds={playback.durationSeconds}
          onSeek={playback.seek}
        />
      </View>
      <View style={styles.buttons}>
        <IconButton
          variant="plain"
          color="accent"
          iconSize={34}
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? t('video.pause') : t('video.play')}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <IconButton
          {...buttonProps}
          icon="replay"
          label={t('video.replay')}
          onPress={playback.replay}
          style={styles.lastLeadingButton}
        />
        <RateButton rate={playback.rate} onChange={playback.setRate} />
        {onToggleSubtitles && (
          <IconButton
            variant="plain"
            color={areSubtitlesOn ? 'accent' : 'textInverse'}
            icon={areSubtitlesOn ? 'closed-caption' : 'closed-caption-outline'}
            label={areSubtitlesOn ? t('video.hide_subtitles') : t('video.show_subtitles')}
            onPress={onToggleSubtitles}
          />
        )}
        <IconButton
          {...buttonProps}
          icon={isFullScreen ? 'fullscreen-exit' : 'fullscreen'}
          iconSize={28}
          label={isFullScreen ? t('video.exit_full_screen') : t('video.full_screen')}
          onPress={() => playback.setFullScreen(!isFullScreen)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...layout.column, paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  seekBar: { paddingHorizontal: spacing.md },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  lastLeadingButton: { marginRight: 'auto' },
});
