import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { joinLabels } from '../../common/joinLabels';
import { useAnnouncement } from '../../common/useAnnouncement';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PointThumbnail } from '../../features/points/components/PointThumbnail';
import { useLocalize } from '../../features/preferences/usePreference';
import { colors, layout, radii, shadows, spacing } from '../../theme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];
const MIN_TALL_WINDOW_HEIGHT = 720;

/** The typed digits, above the matching point, the error or the prompt. A short window puts them side by side. */
export function CodeDisplay({ digits, point, details, rejectionCount, onOpen }) {
  const title = useLocalize()(point?.titles ?? {});
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useAnnouncement(joinLabels(digits, title));

  useEffect(() => {
    if (rejectionCount > 0)
      offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: 55 }))));
  }, [offset, rejectionCount]);

  return (
    <View style={[styles.display, !isTall && styles.sideBySide]}>
      <Animated.View style={[isTall ? styles.tallCode : styles.shortCode, shakeStyle]}>
        {digits === '' ? (
          <Logo size={isTall ? 44 : 28} color="accentText" />
        ) : (
          <Text
            testID="keypad-display"
            variant="title"
            color={rejectionCount > 0 ? 'danger' : 'text'}
            maxFontSizeMultiplier={1}
            style={isTall && styles.tallDigits}
          >
            {digits}
          </Text>
        )}
      </Animated.View>
      <View style={styles.feedback}>
        <Feedback point={point} title={title} details={details} rejectionCount={rejectionCount} onOpen={onOpen} />
      </View>
    </View>
  );
}

function Feedback({ point, title, details, rejectionCount, onOpen }) {
  const { t } = useTranslation();

  // The key announces the error again on each rejected Go.
  if (rejectionCount > 0)
    return <Notice key={rejectionCount} isError message={t('keypad.no_match')} style={styles.error} />;

  if (!point)
    return (
      <Text color="textMuted" maxFontSizeMultiplier={1.3} style={styles.prompt}>
        {t('keypad.prompt')}
      </Text>
    );

  return (
    <Touchable onPress={onOpen} style={styles.preview}>
      <PointThumbnail point={point} details={details} size={36} borderRadius={radii.full} />
      <Text variant="bodyBold" maxFontSizeMultiplier={1.3} style={styles.previewTitle}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, maxHeight: 200, alignItems: 'center', justifyContent: 'center' },
  sideBySide: { flexDirection: 'row', gap: spacing.md },
  tallCode: { height: 84, justifyContent: 'center' },
  shortCode: { justifyContent: 'center' },
  tallDigits: { fontSize: 64, lineHeight: 80, letterSpacing: 2 },
  feedback: { minHeight: 56, maxWidth: '100%', flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  prompt: { textAlign: 'center' },
  error: { width: 280, maxWidth: '100%' },
  preview: {
    minHeight: layout.touchTarget,
    maxWidth: '100%',
    padding: 6,
    paddingRight: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.imageCard,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
  previewTitle: { flexShrink: 1 },
});
