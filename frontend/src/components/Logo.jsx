import { SYMBOL_PATH, SYMBOL_VIEW_BOX_SIZE } from '@meandros/protocol';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

export function Logo({ size, color = 'accent' }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${SYMBOL_VIEW_BOX_SIZE} ${SYMBOL_VIEW_BOX_SIZE}`}>
      <Path d={SYMBOL_PATH} fill="none" stroke={colors[color]} strokeWidth={1} />
    </Svg>
  );
}
