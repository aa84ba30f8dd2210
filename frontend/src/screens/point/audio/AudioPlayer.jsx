import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useServices } from '../../../common/ServicesContext';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { RateButton } from '../../../features/player/components/RateButton';
import { SeekBar } from '../../../features/player/components/SeekBar';
import { isActiveStatus, SKIP_SECONDS } from '../../../features/player/createPlayer';
import { useTrackPosition } from '../../../features/player/usePlayer';
import { usePreference } from '../../../features/preferences/usePreference';
import { colors, radii, spacing } from '../../../theme';

export function AudioPlayer({ track, status, onPlay }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const rate = usePreference('playbackRate');
  const isActive = isActiveStatus(status);
  const controlProps = { variant: 'plain', color: 'textInverse', iconSize: 30 };

  function handleRestart() {
    player.seek(track, 0);
    onPlay();
  }

  return (
    <View style={styles.player}>
      <View style={styles.seekBar}>
        <TrackSeekBar track={track} />
      </View>
      <View style={styles.controls}>
        <RateButton rate={rate} onChange={player.setRate} />
        <IconButton
          {...controlProps}
          icon="rewind-10"
          label={t('player.skip_back')}
          onPress={() => player.skip(track, -SKIP_SECONDS)}
        />
        <Touchable
          aria-label={isActive ? t('player.pause') : t('player.play')}
          aria-busy={status === 'buffering'}
          onPress={isActive ? player.pause : onPlay}
          style={styles.playButton}
        >
          {status === 'buffering' ? (
            <ActivityIndicator aria-hidden color={colors.text} />
          ) : (
            <Icon name={isActive ? 'pause' : 'play'} size={36} />
          )}
        </Touchable>
        <IconButton
          {...controlProps}
          icon="fast-forward-10"
          label={t('player.skip_forward')}
          onPress={() => player.skip(track, SKIP_SECONDS)}
        />
        <IconButton {...controlProps} icon="replay" iconSize={24} label={t('player.restart')} onPress={handleRestart} />
      </View>
    </View>
  );
}

/** The only part that renders on each playback tick. */
function TrackSeekBar({ track }) {
  const { player } = useServices();
  const positionSeconds = useTrackPosition(track);
  return (
    <SeekBar
      positionSeconds={positionSeconds}
      durationSeconds={track.durationSeconds}
      onSeek={(seconds) => player.seek(track, seconds)}
    />
  );
}

const styles = StyleSheet.create({
  player: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.imageCard,
    backgroundColor: colors.surfaceInverse,
  },
  seekBar: { paddingHorizontal: spacing.sm },
  controls: { marginTop: -spacing.xs, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  playButton: {
    width: 62,
    height: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
