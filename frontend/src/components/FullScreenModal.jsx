import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme';
import { IconButton } from './IconButton';

/** A dark viewer for media, inside the safe area. It is open while it is mounted. */
export function FullScreenModal({ label, onClose, children }) {
  const { t } = useTranslation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        {children}
        <IconButton
          icon="close"
          variant="scrim"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.close, { top: top + spacing.sm, left: left + spacing.page }]}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.surfaceInverse },
  close: { position: 'absolute' },
});
