import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../../common/ServicesContext';
import { useAnnouncement } from '../../../common/useAnnouncement';
import { useFormatters } from '../../../common/useFormatters';
import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { isInsideBounds } from '../../../features/map/bounds';
import { findNearbyPoints, getDistanceMeters, NEARBY_RADIUS_METERS } from '../../../features/map/distances';
import { hasCoordinates } from '../../../features/points/pointRules';
import { useLocalize } from '../../../features/preferences/usePreference';
import { spacing } from '../../../theme';

const ICONS = {
  locating: 'crosshairs',
  approximate: 'map-marker-radius-outline',
  disabled: 'crosshairs-off',
  unavailable: 'crosshairs-question',
};

/** Says why Nearby lists no point, and what the visitor can do. */
export function NearbyStatus({ site, points, status, position, onRetry }) {
  const { t } = useTranslation();
  const { openSettings } = useAdapters();
  const { formatDistance } = useFormatters();
  const localize = useLocalize();

  if (!points.some(hasCoordinates))
    return <Message icon="map-marker-off-outline" title={t('nearby.unmapped')} hint={t('plan.alternatives')} />;

  if (status !== 'precise') {
    const retryAction = { label: t('common.retry'), onPress: onRetry };
    const actions = {
      approximate: { label: t('common.open_settings'), onPress: openSettings },
      disabled: retryAction,
      unavailable: retryAction,
    };
    return (
      <Message
        icon={ICONS[status]}
        title={t(`location.${status}`)}
        hint={t(`location_hint.${status}`)}
        action={actions[status]}
      />
    );
  }

  if (!isInsideBounds(position, site.bounds)) {
    const distance = formatDistance(getDistanceMeters(position, site));
    return (
      <Message icon="map-marker-distance" title={t('nearby.outside')} hint={t('nearby.outside_hint', { distance })} />
    );
  }

  const [nearest] = findNearbyPoints(points, position, Infinity);
  return (
    <Message
      icon="walk"
      title={t('nearby.empty', { distance: formatDistance(NEARBY_RADIUS_METERS) })}
      hint={t('nearby.empty_hint', {
        title: localize(nearest.point.titles),
        distance: formatDistance(nearest.distanceMeters),
      })}
    />
  );
}

function Message({ icon, title, hint, action }) {
  useAnnouncement(title);
  return (
    <View style={styles.message}>
      <IconTile icon={icon} />
      <View style={styles.labels}>
        <Text variant="rowTitle">{title}</Text>
        {hint && <Text color="textMuted">{hint}</Text>}
        {action && <Button isCompact variant="outline" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.md, flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1, gap: spacing.xs },
  action: { maxWidth: '100%', marginTop: spacing.sm, alignSelf: 'flex-start' },
});
