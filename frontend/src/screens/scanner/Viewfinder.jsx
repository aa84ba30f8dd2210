import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../common/ServicesContext';
import { useIsLandscape } from '../../common/useIsLandscape';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colors, radii, spacing } from '../../theme';
import { KeypadButton } from './KeypadButton';
import { PointOpener } from './PointOpener';
import { ScanFrame } from './ScanFrame';
import { ScannerHeader } from './ScannerHeader';
import { useScan } from './useScan';

export function Viewfinder({ openSlug, onCameraError }) {
  const { t } = useTranslation();
  const { qrCamera } = useAdapters();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { result, handleScan, dismiss } = useScan();
  const { site, point, error, isLoading } = result;

  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      variant={isTorchOn ? 'surface' : 'scrim'}
      icon="flashlight"
      label={t('scanner.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <>
      <qrCamera.Preview isTorchOn={isTorchOn} onScan={handleScan} onError={onCameraError} />
      <ScannerHeader trailingButton={torchButton} />
      <ScanFrame hasError={Boolean(error)} />
      <View
        style={[styles.footer, isLandscape && styles.landscapeFooter, { marginBottom: insets.bottom + spacing.lg }]}
      >
        <View style={[styles.status, isLandscape && styles.landscapeStatus]}>
          {error ? (
            <Notice
              isError
              message={error.message}
              action={error.retry && { label: t('common.retry'), onPress: error.retry }}
            />
          ) : (
            <View style={styles.hint}>
              {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
              <Text color="textInverse" maxFontSizeMultiplier={1.5} style={styles.hintText}>
                {isLoading ? t('common.loading') : t('scanner.hint')}
              </Text>
            </View>
          )}
        </View>
        <KeypadButton variant="accent" openSlug={openSlug} />
      </View>
      {point && <PointOpener site={site} point={point} openSlug={openSlug} onCancel={dismiss} />}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { width: '100%', maxWidth: 400, paddingHorizontal: spacing.page, alignSelf: 'center', gap: spacing.md },
  landscapeFooter: { maxWidth: 640, flexDirection: 'row', alignItems: 'center' },
  // The height of a two-line message, so the frame stays where it is when one appears.
  status: { minHeight: 64, justifyContent: 'center' },
  landscapeStatus: { flex: 1 },
  hint: {
    padding: spacing.md,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.scrim,
  },
  hintText: { flexShrink: 1, textAlign: 'center' },
});
