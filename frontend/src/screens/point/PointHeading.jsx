import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinLabels } from '../../common/joinLabels';
import { CodeBadge } from '../../components/CodeBadge';
import { Text } from '../../components/Text';
import { getEraLabel } from '../../features/catalogue/getVocabularyLabel';
import { useLocalize } from '../../features/preferences/usePreference';
import { spacing } from '../../theme';

const MAX_SHORT_TITLE_LENGTH = 12;

export function PointHeading({ site, point, activeTour }) {
  const { t } = useTranslation();
  const localize = useLocalize();
  const title = localize(point.titles) ?? '';
  return (
    <View style={styles.heading}>
      <View accessible role="img" aria-label={t('point.number', { code: point.code })}>
        <CodeBadge isHighlighted code={point.code} size={48} />
      </View>
      <View style={styles.titles}>
        <Text
          variant={title.length > MAX_SHORT_TITLE_LENGTH ? 'heading' : 'title'}
          role="heading"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinLabels(getEraLabel(point.era, t), localize(site.names))}
        </Text>
        {activeTour && (
          <Text variant="captionBold" color="accentText">
            {joinLabels(
              t('tour.point_position', {
                index: activeTour.tourPoints.indexOf(point) + 1,
                total: activeTour.tourPoints.length,
              }),
              localize(activeTour.tour.names),
            )}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
