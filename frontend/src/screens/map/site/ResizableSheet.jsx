import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsLandscape } from '../../../common/useIsLandscape';
import { Touchable } from '../../../components/Touchable';
import { colors, layout, radii, shadows, spacing } from '../../../theme';

const DRAG_THRESHOLD = 8;
const FLING_SECONDS = 0.2;

/** A sheet that leaves the map usable. Dragging header, or pressing the handle, moves it between its two heights. */
export function ResizableSheet({ collapsedHeight, expandedHeight, header, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const [isExpanded, setIsExpanded] = useState(false);
  const height = useSharedValue(collapsedHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(withTiming(isExpanded ? expandedHeight : collapsedHeight));
  }, [height, isExpanded, collapsedHeight, expandedHeight]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onChange(({ changeY }) => height.set(clamp(height.get() - changeY, collapsedHeight, expandedHeight)))
    .onEnd(({ velocityY }) => {
      const shouldExpand = height.get() - velocityY * FLING_SECONDS > (collapsedHeight + expandedHeight) / 2;
      height.set(withTiming(shouldExpand ? expandedHeight : collapsedHeight));
      scheduleOnRN(setIsExpanded, shouldExpand);
    });

  return (
    <Animated.View
      style={[
        styles.sheet,
        isLandscape ? [styles.sidePanel, { left: insets.left + spacing.page }] : layout.column,
        heightStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          {!isLandscape && (
            <Touchable
              aria-label={isExpanded ? t('nearby.collapse') : t('nearby.expand')}
              aria-expanded={isExpanded}
              hitSlop={spacing.md}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.handleButton}
            >
              <View style={styles.handle} />
            </Touchable>
          )}
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  sidePanel: { width: layout.sidePanelWidth, paddingTop: spacing.md },
  handleButton: { width: 96, height: 24, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 5, borderRadius: radii.full, backgroundColor: colors.borderStrong },
});
