import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../common/ServicesContext';
import { isActiveStatus } from '../../../features/player/createPlayer';
import { usePlayer } from '../../../features/player/usePlayer';

/**
 * The state and the actions of one video. A narrated video mounts on its first play, because mounting
 * rewrites the iOS audio session; it and the narration pause each other.
 */
export function useVideoPlayback({ isSignVideo, onEnd }) {
  const { player, preferences } = useServices();
  const surfaceRef = useRef(null);
  const isFocused = useIsFocused();
  const isNarrationActive = usePlayer((state) => isActiveStatus(state.status));
  const [state, setState] = useState(() => ({
    isMounted: isSignVideo,
    shouldAutoplay: isSignVideo && preferences.getState().autoplay,
    isLoading: isSignVideo,
    isPlaying: false,
    hasFailed: false,
    positionSeconds: 0,
    durationSeconds: 0,
    rate: 1,
    isFullScreen: false,
  }));
  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

  const mustPause = !isFocused || (isNarrationActive && !isSignVideo);
  useEffect(() => {
    if (mustPause && state.isPlaying) surfaceRef.current?.pause();
  }, [mustPause, state.isPlaying]);

  function seek(positionSeconds) {
    updateState({ positionSeconds });
    surfaceRef.current?.seek(positionSeconds);
  }

  function play() {
    if (!isSignVideo) player.pause();
    if (surfaceRef.current) surfaceRef.current.play();
    else updateState({ isMounted: true, shouldAutoplay: true, isLoading: true, hasFailed: false });
  }

  function replay() {
    seek(0);
    play();
  }

  function handleSurfaceChange({ hasEnded, ...changes }) {
    // A surface that mounts again, in full screen or with a new URI, continues as this one was.
    updateState('isPlaying' in changes ? { ...changes, shouldAutoplay: changes.isPlaying } : changes);
    if (!hasEnded) return;
    onEnd?.();
    if (!isSignVideo) {
      surfaceRef.current.pause();
      seek(0);
    }
  }

  const setFullScreen = (isFullScreen) =>
    updateState({ isFullScreen, shouldAutoplay: state.isPlaying, isPlaying: false });

  return {
    surfaceRef,
    playback: {
      ...state,
      play,
      replay,
      seek,
      setFullScreen,
      handleSurfaceChange,
      pause: () => surfaceRef.current.pause(),
      setRate: (rate) => updateState({ rate }),
    },
  };
}
