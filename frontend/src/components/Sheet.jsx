import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, layout, radii, spacing } from '../theme';
import { Text } from './Text';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 80;

/** A modal bottom sheet that holds the screen reader's focus. It is open while it is mounted. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else offset.set(withTiming(0));
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: insets.top + spacing.lg }]}>
          <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={styles.handle} />
                <Text variant="heading" role="heading">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              {children}
            </ScrollView>
          </Animated.View>
          <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    ...layout.column,
    zIndex: 1,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  handle: {
    width: 40,
    height: 5,
    marginVertical: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.borderStrong,
  },
  content: { paddingHorizontal: spacing.page, gap: spacing.lg },
});
