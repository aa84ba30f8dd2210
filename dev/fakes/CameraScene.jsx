import { StyleSheet } from 'react-native';
import Svg, { Defs, FeGaussianBlur, Filter, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

const AMPHORA_PATH =
  'M105 50h180l-30 70v130c70 60 110 120 105 220s-55 160-75 250l15 60H90l15-60C85 630 35 570 30 470s35-160 105-220V120z';

/** What the fake camera sees: an amphora, out of focus, in a dim gallery. */
export function CameraScene({ isLit }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="wall" cx="35%" cy="35%" r="75%">
          <Stop offset="0" stopColor="#561e06" />
          <Stop offset="1" stopColor="#1c0801" />
        </RadialGradient>
        <RadialGradient id="clay" cx="40%" cy="45%" r="65%">
          <Stop offset="0" stopColor="#6b4a24" />
          <Stop offset="1" stopColor="#241405" />
        </RadialGradient>
        <Filter id="blur">
          <FeGaussianBlur stdDeviation="7" />
        </Filter>
      </Defs>
      <Rect width="390" height="844" fill="url(#wall)" />
      <G filter="url(#blur)">
        <Path d={AMPHORA_PATH} fill="url(#clay)" />
        <Path d="M135 150h120M45 410h300M36 500h318M62 590h266" stroke="#2a1706" strokeWidth="12" opacity="0.6" />
      </G>
      {isLit && <Rect width="390" height="844" fill="#ffe9bd" opacity="0.18" />}
    </Svg>
  );
}
