import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, spacing } from '../theme';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { Text } from './Text';

const HERO_WINDOW_FRACTION = 0.42;
const TOOLBAR_HEIGHT = layout.touchTarget + 2 * spacing.sm;
const FADE_DISTANCE = 80;

export function useHeroHeight() {
  return Math.round(useWindowDimensions().height * HERO_WINDOW_FRACTION);
}

/** The height of the toolbar together with the status bar. */
export function useToolbarHeight() {
  return useSafeAreaInsets().top + TOOLBAR_HEIGHT;
}

/** A scrolling page that starts with an image, under a toolbar that turns opaque as the image leaves. */
export function HeroLayout({ title, background, toolbarButtons, bottomInset, footer, children }) {
  const toolbarHeight = useToolbarHeight();
  const opaqueOffset = Math.max(useHeroHeight() - toolbarHeight - FADE_DISTANCE, FADE_DISTANCE);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [opaqueOffset - FADE_DISTANCE, opaqueOffset], [0, 1], 'clamp'),
  }));

  return (
    <Screen background={background} statusBarStyle="light" isEdgeToEdge isFullWidth>
      <View style={[styles.toolbar, { height: toolbarHeight }]}>
        <LinearGradient colors={[colors.backdrop, colors.surfaceInverseTransparent]} style={styles.toolbarLayer} />
        <Animated.View style={[styles.toolbarLayer, styles.toolbarFill, fadeStyle]} />
        <View style={styles.buttons}>
          <BackButton variant="scrim" />
          <Animated.View aria-hidden style={[styles.title, fadeStyle]}>
            <Text variant="rowTitle" color="textInverse" numberOfLines={2} maxFontSizeMultiplier={1}>
              {title}
            </Text>
          </Animated.View>
          {toolbarButtons}
        </View>
      </View>
      <Animated.ScrollView
        tabIndex={0}
        bounces={false}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      >
        {children}
      </Animated.ScrollView>
      {footer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  toolbarLayer: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  toolbarFill: { backgroundColor: colors.surfaceInverse },
  buttons: {
    ...layout.column,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
});
