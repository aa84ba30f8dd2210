import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../common/useAnnouncement';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

/** progress is undefined for a tour that was not started. */
export function TourActions({ progress, tourPoints, onOpen, onEnd }) {
  const { t } = useTranslation();
  useAnnouncement(progress?.isFinished ? t('tour.finished') : null);

  if (!progress) return <Button icon="play" label={t('tour.start')} onPress={() => onOpen(tourPoints[0])} />;

  if (progress.isFinished) {
    return (
      <Card style={styles.card}>
        <View style={styles.titleLine}>
          <Icon name="flag-checkered" color="success" />
          <Text variant="rowTitle" color="success" style={styles.title}>
            {t('tour.finished')}
          </Text>
        </View>
        <Text color="textMuted">{t('tour.finished_message')}</Text>
        <Button
          isCompact
          variant="outline"
          icon="replay"
          label={t('tour.restart')}
          onPress={() => onOpen(tourPoints[0])}
        />
      </Card>
    );
  }

  const currentIndex = Math.max(
    tourPoints.findIndex(({ code }) => code === progress.currentCode),
    0,
  );
  const positionLabel = t('tour.point_position', { index: currentIndex + 1, total: tourPoints.length });
  return (
    <Card style={styles.card}>
      <Text variant="bodyBold">{positionLabel}</Text>
      <ProgressBar label={positionLabel} fraction={(currentIndex + 1) / tourPoints.length} />
      <View style={styles.buttons}>
        <Button isCompact variant="outline" label={t('tour.end')} onPress={onEnd} style={styles.button} />
        <Button
          isCompact
          icon="play"
          label={t('tour.continue')}
          onPress={() => onOpen(tourPoints[currentIndex])}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
