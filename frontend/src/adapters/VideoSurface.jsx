import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

const TIME_UPDATE_INTERVAL_SECONDS = 0.25;

/**
 * Plays uri from startSeconds, without controls. ref receives { play, pause, seek }, and onChange any of
 * { isLoading, isPlaying, hasFailed, hasEnded, positionSeconds, durationSeconds }.
 * A silent video loops, and leaves the audio session to other players.
 */
export function VideoSurface({ ref, uri, isSilent, rate, startSeconds, shouldAutoplay, onChange }) {
  const hasStartedRef = useRef(false);
  const player = useVideoPlayer({ uri }, (newPlayer) => {
    newPlayer.muted = isSilent;
    newPlayer.loop = isSilent;
    newPlayer.audioMixingMode = isSilent ? 'mixWithOthers' : 'doNotMix';
    // Android's default is false.
    newPlayer.preservesPitch = true;
    newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });

  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seek: (seconds) => seekPlayer(player, seconds),
  }));

  useEffect(() => setPlayerRate(player, rate), [player, rate]);

  function handleStatus({ status }) {
    onChange({ isLoading: status === 'loading', hasFailed: status === 'error' });
    if (status !== 'readyToPlay' || hasStartedRef.current) return;
    hasStartedRef.current = true;
    onChange({ durationSeconds: player.duration });
    if (startSeconds > 0) seekPlayer(player, startSeconds);
    if (shouldAutoplay) player.play();
  }

  function handleTimeUpdate({ currentTime }) {
    // Android reports position 0 while it loads, which would replace the caller's startSeconds.
    if (hasStartedRef.current) onChange({ positionSeconds: currentTime });
  }

  // A local file can be ready, or fail, before the listener below is attached.
  const reportInitialStatus = useEffectEvent(() => {
    if (player.status === 'readyToPlay' || player.status === 'error') handleStatus(player);
  });
  useEffect(() => {
    reportInitialStatus();
  }, []);

  useEventListener(player, 'statusChange', handleStatus);
  useEventListener(player, 'playingChange', ({ isPlaying }) => onChange({ isPlaying }));
  useEventListener(player, 'timeUpdate', handleTimeUpdate);
  useEventListener(player, 'playToEnd', () => onChange({ hasEnded: true }));

  return (
    <VideoView
      player={player}
      nativeControls={false}
      contentFit="contain"
      surfaceType="textureView"
      playsInline
      style={styles.video}
    />
  );
}

function seekPlayer(player, seconds) {
  player.currentTime = seconds;
}

function setPlayerRate(player, rate) {
  if (player.playbackRate === rate) return;
  const wasPlaying = player.playing;
  player.playbackRate = rate;
  // On iOS, setting the rate also starts playback.
  if (!wasPlaying) player.pause();
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
