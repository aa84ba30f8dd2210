import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../theme';

const THUMB_TRAVEL = 20;

/** Draws the state of a row whose role is "switch"; the whole row is the control. */
export function SwitchIndicator({ isOn }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.full, backgroundColor: colors.switchTrack },
  trackOn: { backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.full, backgroundColor: colors.surface },
});
