import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../common/useAnnouncement';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';
import { KeypadButton } from './KeypadButton';
import { ScannerHeader } from './ScannerHeader';

/** Explains why there is no camera picture. status is 'undetermined', 'denied', 'blocked' or 'failed'. */
export function CameraMessage({ status, action, openSlug }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const title = t(`camera.${status}`);
  useAnnouncement(title);

  return (
    <>
      <ScannerHeader />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        <View style={styles.iconTile}>
          <Icon name={status === 'undetermined' ? 'qrcode-scan' : 'camera-off-outline'} size={44} color="accent" />
        </View>
        <Text variant="heading" role="heading" color="textInverse" style={styles.text}>
          {title}
        </Text>
        <Text color="textInverseMuted" style={styles.text}>
          {t(`camera_hint.${status}`)}
        </Text>
        <View style={styles.actions}>
          <KeypadButton variant="accent" openSlug={openSlug} />
          {action && <Button variant="outlineInverse" {...action} />}
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  iconTile: {
    padding: 26,
    marginBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceInverseRaised,
  },
  text: { width: '100%', maxWidth: 320, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 320, marginTop: spacing.lg, gap: spacing.md },
});
