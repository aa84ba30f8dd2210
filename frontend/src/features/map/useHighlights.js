import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { usePlayedIds } from '../history/useHistory';
import { useCurrentCode } from '../player/usePlayer';
import { useActiveTour } from '../tours/useTour';

/** The points that a map or plan marks. requestedPoint comes from "Show on map" and lasts until the screen is left. */
export function useHighlights(slug, details) {
  const navigation = useNavigation();
  const requestedPoint = details.pointsByCode.get(Number(useLocalSearchParams().code));
  const currentPoint = details.pointsByCode.get(useCurrentCode(slug));
  const nextTourPoint = useActiveTour(slug, details)?.nextPoint;
  const playedIds = usePlayedIds(slug);

  useEffect(() => {
    if (!requestedPoint) return undefined;
    return navigation.addListener('blur', () => navigation.setParams({ code: undefined }));
  }, [navigation, requestedPoint]);

  return useMemo(
    () => ({ requestedPoint, currentPoint, nextTourPoint, playedIds }),
    [requestedPoint, currentPoint, nextTourPoint, playedIds],
  );
}
