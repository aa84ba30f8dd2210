import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../common/joinLabels';
import { useLocalize } from '../preferences/usePreference';
import { clusterPlacements } from './clusters';

function getAppearance(points, { requestedPoint, currentPoint, nextTourPoint, playedIds }) {
  return {
    isRequested: points.includes(requestedPoint),
    isCurrent: points.includes(currentPoint),
    isNextInTour: points.includes(nextTourPoint),
    isPlayed: points.every(({ id }) => playedIds.has(id)),
  };
}

/**
 * The markers of placements on a drawing that is shown at width by height, as [{ x, y, points, label, appearance,
 * signature }]. Two markers with the same signature look and read the same.
 */
export function useMarkers(placements, { width, height }, highlights) {
  const { t } = useTranslation();
  const localize = useLocalize();

  return useMemo(
    () =>
      clusterPlacements(placements, { width, height }).map((cluster) => {
        const { points } = cluster;
        const appearance = getAppearance(points, highlights);
        const name =
          points.length === 1
            ? joinLabels(points[0].code, localize(points[0].titles))
            : joinLabels(t('common.points', { count: points.length }), points.map(({ code }) => code).join(', '));
        const label = joinLabels(
          name,
          appearance.isCurrent && t('map.current'),
          appearance.isNextInTour && t('map.next_in_tour'),
          appearance.isPlayed && t('points_list.played'),
        );
        return { ...cluster, label, appearance, signature: `${label} ${appearance.isRequested}` };
      }),
    [placements, width, height, highlights, localize, t],
  );
}
