import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { LanguagePicker } from '../../features/preferences/components/LanguagePicker';
import { usePreference } from '../../features/preferences/usePreference';
import { colors } from '../../theme';

export function RootLayout() {
  const language = usePreference('language');
  const isMotionReduced = useReducedMotion();

  // The picker stands in for the stack, so a link that arrives on first launch opens after the choice.
  if (!language) return <LanguagePicker />;

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        // From iOS 26 the default makes any rightward drag a Back, which competes with sliders and maps.
        fullScreenGestureEnabled: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    >
      <Stack.Screen name="(tabs)" />
      {/* The slug identifies the route, so dismissTo never lands on the tabs of another site. */}
      <Stack.Screen name="site/[slug]" dangerouslySingular />
    </Stack>
  );
}
