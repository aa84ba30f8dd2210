import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout } from '../theme';

/**
 * The root of a route: page colour, status bar style and a centred column.
 * isEdgeToEdge draws under the status bar, and isFullWidth lifts the column's width limit.
 */
export function Screen({ background = 'background', statusBarStyle = 'dark', isEdgeToEdge, isFullWidth, children }) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.fill, { backgroundColor: colors[background], paddingTop: isEdgeToEdge ? 0 : insets.top }]}>
      {isFocused && <StatusBar style={statusBarStyle} />}
      <View style={[styles.fill, !isFullWidth && layout.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
