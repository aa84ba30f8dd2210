import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { useFormatters } from '../../common/useFormatters';
import { CodeBadge } from '../../components/CodeBadge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getDurationSeconds } from '../../features/points/pointRules';
import { useLanguage, useLocalize } from '../../features/preferences/usePreference';
import { colors, spacing } from '../../theme';

/** A point in a sheet of the map. distanceMeters and the trailing button are optional. */
export function MapPointRow({ point, distanceMeters, highlights, isLast, trailingButton, onOpenPoints }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormatters();
  const title = useLocalize()(point.titles);
  const durationSeconds = getDurationSeconds(point, useLanguage());
  const isPlayed = highlights.playedIds.has(point.id);
  const caption = joinLabels(
    distanceMeters !== undefined && formatDistance(distanceMeters),
    durationSeconds > 0 && formatDuration(durationSeconds),
    point === highlights.nextTourPoint && t('map.next_in_tour'),
  );

  return (
    <View style={[styles.row, !isLast && styles.divider]}>
      <Touchable
        aria-label={joinLabels(point.code, title, caption, isPlayed && t('points_list.played'))}
        onPress={() => onOpenPoints([point])}
        style={styles.link}
      >
        <CodeBadge code={point.code} isHighlighted={point === (highlights.requestedPoint ?? highlights.currentPoint)} />
        <View style={styles.labels}>
          <Text variant="rowTitle">{title}</Text>
          <View style={styles.captionLine}>
            {isPlayed && <Icon name="check" size={16} color="success" />}
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5} style={styles.labels}>
              {caption}
            </Text>
          </View>
        </View>
        {!trailingButton && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
      {trailingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  link: { flex: 1, paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
