import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { TabBar } from '../../../components/TabBar';
import { colors, layout, spacing } from '../../../theme';
import { useDockBottomMargin } from '../useDockHeight';
import { usePlayer } from '../usePlayer';
import { MiniPlayer } from './MiniPlayer';

/** The floating tab bar with the mini player above it. */
export function Dock({ items }) {
  const track = usePlayer((state) => state.track);
  const bottomMargin = useDockBottomMargin();
  return (
    <View style={[styles.dock, { paddingBottom: bottomMargin }]}>
      <LinearGradient
        colors={[colors.backgroundTransparent, colors.background]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <View style={styles.column}>
        {track && <MiniPlayer track={track} />}
        <TabBar items={items} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 90, pointerEvents: 'none' },
  column: { ...layout.column, paddingHorizontal: spacing.md, gap: spacing.sm },
});
