import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../common/joinLabels';
import { useFormatters } from '../../common/useFormatters';
import { getTotalDurationSeconds } from '../points/pointRules';
import { useLanguage } from '../preferences/usePreference';

/** For example "6 stops · 2 min 10 s". */
export function useTourSummary(tourPoints) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const durationSeconds = getTotalDurationSeconds(tourPoints, useLanguage());
  return joinLabels(
    t('tour.point_count', { count: tourPoints.length }),
    durationSeconds > 0 && formatDuration(durationSeconds),
  );
}
