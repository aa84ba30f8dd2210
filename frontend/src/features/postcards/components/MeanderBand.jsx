import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';

const REPEAT_COUNT = 22;
const VIEW_BOX_WIDTH = 8 * REPEAT_COUNT + 1;
const VIEW_BOX_HEIGHT = 11;
// One turn of the key is 8 units wide and ends where the next begins.
const KEY_PATH = `M0 8.5h1.5${'v-6h6v4h-2v-2h-2v4h6'.repeat(REPEAT_COUNT)}`;

export function MeanderBand({ width }) {
  return (
    <View style={styles.band}>
      <Svg
        width={width}
        height={(width * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        <Path d={KEY_PATH} fill="none" stroke={colors.accent} strokeWidth={0.85} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ band: { backgroundColor: colors.surfaceInverse } });
