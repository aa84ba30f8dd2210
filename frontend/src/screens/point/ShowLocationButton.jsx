import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getSiteHref } from '../../common/navigation';
import { Button } from '../../components/Button';
import { hasCoordinates, hasPlanPosition } from '../../features/points/pointRules';

export function ShowLocationButton({ site, point }) {
  const { t } = useTranslation();
  const isMuseum = site.type === 'museum';
  if (!(isMuseum ? hasPlanPosition(point) : hasCoordinates(point))) return null;

  return (
    <Button
      isCompact
      variant="outline"
      icon={isMuseum ? 'floor-plan' : 'map-outline'}
      label={isMuseum ? t('point.show_on_plan') : t('point.show_on_map')}
      onPress={() => router.dismissTo(`${getSiteHref(site.slug, 'map')}?code=${point.code}`)}
    />
  );
}
