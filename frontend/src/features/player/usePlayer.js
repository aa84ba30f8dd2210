import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../common/ServicesContext';
import { useFileUris } from '../points/useFileUris';
import { useLanguage } from '../preferences/usePreference';
import { createTrack } from './createTrack';

export function usePlayer(selector) {
  return useStore(useServices().player, selector);
}

/** The code of the site's point that is in the player, or undefined. */
export function useCurrentCode(slug) {
  return usePlayer(({ track }) => (track?.point.siteId === slug ? track.point.code : undefined));
}

/** Returns a function that gives a point's track, or null when no audio can be played now. */
export function useTrackFactory(site, details) {
  const language = useLanguage();
  const { getMediaUri } = useFileUris(site.slug);
  return useCallback(
    (point) => createTrack({ site, details, point, language, getMediaUri }),
    [site, details, language, getMediaUri],
  );
}

/** The live position of the loaded track. Any other track, and a covered screen, get the saved position. */
export function useTrackPosition(track) {
  const isFocused = useIsFocused();
  const liveSeconds = usePlayer((state) =>
    isFocused && state.track?.id === track.id ? state.positionSeconds : undefined,
  );
  const savedSeconds = useStore(useServices().history, (state) => state.positionsSeconds[track.id]);
  return Math.min(liveSeconds ?? savedSeconds ?? 0, track.durationSeconds);
}
