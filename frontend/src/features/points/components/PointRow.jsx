import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../../common/joinLabels';
import { useFormatters } from '../../../common/useFormatters';
import { CodeBadge } from '../../../components/CodeBadge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme';
import { getEraLabel } from '../../catalogue/getVocabularyLabel';
import { useLanguage, useLocalize } from '../../preferences/usePreference';
import { getDurationSeconds } from '../pointRules';
import { PointThumbnail } from './PointThumbnail';

/** One row of a card of points; isFirst and isLast round its corners. onPress receives the point. */
export const PointRow = memo(function PointRow({
  point,
  details,
  isPlayed,
  isFavourite,
  isHighlighted,
  isFirst,
  isLast,
  onPress,
}) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const title = useLocalize()(point.titles);
  const durationSeconds = getDurationSeconds(point, useLanguage());
  const caption = joinLabels(getEraLabel(point.era, t), durationSeconds > 0 && formatDuration(durationSeconds));
  const label = joinLabels(
    point.code,
    title,
    caption,
    isPlayed && t('points_list.played'),
    isFavourite && t('points_list.favourite'),
  );

  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      <Touchable aria-label={label} onPress={() => onPress(point)} style={[styles.row, !isLast && styles.divider]}>
        <PointThumbnail point={point} details={details} size={60} />
        <View style={styles.labels}>
          <Text variant="rowTitle">{title}</Text>
          <View style={styles.captionLine}>
            {isPlayed && <Icon name="check" size={16} color="success" />}
            {isFavourite && <Icon name="heart" size={14} color="danger" />}
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5} style={styles.labels}>
              {caption}
            </Text>
          </View>
        </View>
        <CodeBadge code={point.code} isHighlighted={isHighlighted} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, paddingHorizontal: 14, backgroundColor: colors.surface },
  first: { paddingTop: spacing.xs, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { paddingBottom: spacing.xs, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  row: { paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.border },
  labels: { flex: 1 },
  captionLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
