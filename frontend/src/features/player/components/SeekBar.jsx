import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '../../../common/clamp';
import { useFormatters } from '../../../common/useFormatters';
import { Text } from '../../../components/Text';
import { colors, layout, radii } from '../../../theme';
import { SKIP_SECONDS } from '../createPlayer';

const THUMB_SIZE = 16;
const DRAG_THRESHOLD = 4;
const OFFSETS_BY_ACTION = { increment: SKIP_SECONDS, decrement: -SKIP_SECONDS };
const ACCESSIBILITY_ACTIONS = Object.keys(OFFSETS_BY_ACTION).map((name) => ({ name }));

/** A slider for a dark ground, with the elapsed and the remaining time under it. */
export function SeekBar({ positionSeconds, durationSeconds, onSeek }) {
  const { t } = useTranslation();
  const { formatClock, formatDuration } = useFormatters();
  const [width, setWidth] = useState(1);
  const [dragSeconds, setDragSeconds] = useState(null);
  const shownSeconds = dragSeconds ?? positionSeconds;
  const percent = durationSeconds > 0 ? (100 * shownSeconds) / durationSeconds : 0;

  const clampSeconds = (seconds) => clamp(seconds, 0, durationSeconds);
  const getSecondsAt = ({ x }) => clampSeconds((x / width) * durationSeconds);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate((event) => setDragSeconds(getSecondsAt(event)))
    .onEnd((event) => onSeek(getSecondsAt(event)))
    .onFinalize(() => setDragSeconds(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onEnd((event) => onSeek(getSecondsAt(event)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(durationSeconds)}
        aria-valuenow={Math.round(shownSeconds)}
        aria-valuetext={t('player.position_value', {
          position: formatDuration(shownSeconds),
          duration: formatDuration(durationSeconds),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(clampSeconds(positionSeconds + OFFSETS_BY_ACTION[nativeEvent.actionName]))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
          <View style={[styles.thumb, { left: `${percent}%` }]} />
        </View>
        <View style={styles.times}>
          <Text variant="caption" color="textInverseMuted" maxFontSizeMultiplier={1.5}>
            {formatClock(shownSeconds)}
          </Text>
          <Text variant="caption" color="textInverseMuted" maxFontSizeMultiplier={1.5}>
            −{formatClock(Math.round(durationSeconds) - Math.round(shownSeconds))}
          </Text>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: layout.touchTarget, paddingTop: 20, gap: 10 },
  track: { height: 4, justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.trackInverse },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
