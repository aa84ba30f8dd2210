import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/ServicesContext';
import { usePermission } from '../../common/usePermission';
import { Screen } from '../../components/Screen';
import { CameraMessage } from './CameraMessage';
import { ScannerHeader } from './ScannerHeader';
import { Viewfinder } from './Viewfinder';

export function ScannerScreen() {
  const { t } = useTranslation();
  const { qrCamera, openSettings } = useAdapters();
  const { slug: openSlug } = useLocalSearchParams();
  const { permission, requestPermission } = usePermission(qrCamera);
  const isFocused = useIsFocused();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const actions = {
    denied: { label: t('scanner.allow_camera'), onPress: requestPermission },
    blocked: { label: t('common.open_settings'), onPress: openSettings },
    failed: { label: t('common.retry'), onPress: () => setHasCameraFailed(false) },
  };
  const status = hasCameraFailed ? 'failed' : permission;

  function renderContent() {
    // Unmounting is the only way to release the camera on Android, and it also turns the torch off.
    if (!isFocused || status === null) return <ScannerHeader />;
    if (status === 'granted') return <Viewfinder openSlug={openSlug} onCameraError={() => setHasCameraFailed(true)} />;
    return <CameraMessage status={status} action={actions[status]} openSlug={openSlug} />;
  }

  return (
    <Screen isEdgeToEdge isFullWidth background="surfaceInverse" statusBarStyle="light">
      {renderContent()}
    </Screen>
  );
}
