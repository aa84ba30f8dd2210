import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../common/ServicesContext';
import { usePlayer, useTrackFactory } from '../player/usePlayer';
import { findAutoplayPoints } from './findAutoplayPoints';

/** While isEnabled, starts the narration of an unplayed point that the visitor reaches, at most once for each. */
export function useProximityAutoplay({ site, details, tracker, isEnabled }) {
  const { adapters, history, player } = useServices();
  const createTrack = useTrackFactory(site, details);
  const isRunning = useIsFocused() && isEnabled;
  const isFinished = usePlayer((state) => state.status === 'finished');
  const startedIdsRef = useRef(new Set());

  const playReachedPoint = useEffectEvent(() => {
    const { status, position } = tracker.getState();
    if (!isRunning || status !== 'precise' || !adapters.appState.isActive()) return;
    const excludedIds = new Set([...startedIdsRef.current, ...(history.getState().playedIds[site.slug] ?? [])]);
    const track = findAutoplayPoints({ points: details.points, position, playback: player.getState(), excludedIds })
      .map(createTrack)
      .find(Boolean);
    if (!track) return;
    adapters.haptics.playTick();
    player.play(track);
  });

  // A narration that the visitor started and closed must not start again either.
  useEffect(
    () =>
      player.subscribe(({ track }) => track?.point.siteId === site.slug && startedIdsRef.current.add(track.point.id)),
    [player, site.slug],
  );

  useEffect(() => {
    if (!isRunning) return undefined;
    // Location stops when the screen locks.
    adapters.mapKeepAwake.activate();
    const unsubscribe = tracker.subscribe(() => playReachedPoint());
    return () => {
      unsubscribe();
      adapters.mapKeepAwake.deactivate();
    };
  }, [adapters, isRunning, tracker]);

  // A visitor who stands still gets no new position, so switching on and the end of a narration are also triggers.
  useEffect(() => {
    if (isEnabled) playReachedPoint();
  }, [isEnabled]);

  useEffect(() => {
    if (isFinished) playReachedPoint();
  }, [isFinished]);
}
