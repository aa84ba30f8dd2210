import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../theme';

const CORNERS_PATH =
  'M2 20v-7A11 11 0 0 1 13 2h7M80 2h7a11 11 0 0 1 11 11v7M98 80v7a11 11 0 0 1-11 11h-7M20 98h-7A11 11 0 0 1 2 87v-7';
const MAX_SIZE = 250;

/** The four corners that show where to aim. It shrinks to the space that the controls leave. */
export function ScanFrame({ hasError }) {
  return (
    <View aria-hidden style={styles.area}>
      <Svg viewBox="0 0 100 100" width={MAX_SIZE} height="100%" style={styles.frame}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={hasError ? colors.dangerInverse : colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginVertical: spacing.sm, alignItems: 'center' },
  frame: { position: 'absolute' },
});
