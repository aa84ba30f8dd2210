import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { goBack } from '../../common/navigation';
import { useAnnouncement } from '../../common/useAnnouncement';
import { MessageScreen } from '../../components/MessageScreen';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { spacing } from '../../theme';
import { PointOpener } from './PointOpener';
import { useQrResult } from './useQrResult';
import { useRootStack } from './useRootStack';

const SKELETON_HEIGHTS = [260, 56, 128];

/** Resolves a guide: link as the scanner resolves a sign. */
export function LinkScreen() {
  const { t } = useTranslation();
  const { payload = '' } = useLocalSearchParams();
  const { openSlug } = useRootStack();
  const { site, point, error } = useQrResult(String(payload));
  useAnnouncement(error?.message);

  if (error) {
    const action = error.retry
      ? { label: t('common.retry'), onPress: error.retry }
      : { label: t('common.close'), onPress: goBack };
    return <MessageScreen icon="qrcode-remove" title={error.message} action={action} />;
  }
  return (
    <Screen>
      <ScreenHeader />
      <Skeleton heights={SKELETON_HEIGHTS} style={styles.skeleton} />
      {point && <PointOpener site={site} point={point} openSlug={openSlug} onCancel={goBack} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingHorizontal: spacing.page } });
