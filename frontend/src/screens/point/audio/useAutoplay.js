import { SIGN_LANGUAGE } from '@meandros/protocol';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../../common/ServicesContext';
import { isActiveStatus } from '../../../features/player/createPlayer';
import { useLanguage } from '../../../features/preferences/usePreference';

/** Starts track when its point opens, and carries playback over when the language changes. */
export function useAutoplay(track, isAutoplayAllowed) {
  const { adapters, player, preferences } = useServices();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const handledLanguageRef = useRef(null);

  const applyAutoplay = useEffectEvent(async () => {
    if (!track) return;
    const { track: loadedTrack, status } = player.getState();
    const isSamePoint = loadedTrack?.point.siteId === track.point.siteId && loadedTrack.point.id === track.point.id;
    const isOtherLanguageLoaded = isSamePoint && loadedTrack.id !== track.id;
    const isAutoplayOn =
      isAutoplayAllowed && preferences.getState().autoplay && !(await adapters.accessibility.isScreenReaderEnabled());
    const shouldPlay = isAutoplayOn || (isOtherLanguageLoaded && isActiveStatus(status));

    if (shouldPlay && language !== SIGN_LANGUAGE) player.play(track);
    else if (isOtherLanguageLoaded) player.stop();
  });

  // Returning from another screen in the same language starts nothing.
  useEffect(() => {
    if (!isFocused || handledLanguageRef.current === language) return;
    handledLanguageRef.current = language;
    applyAutoplay();
  }, [isFocused, language]);
}
