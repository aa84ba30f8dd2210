import { useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { MARKER_SIZE } from '../../../features/map/clusters';
import { getVisibleRegion, MAX_SCALE } from '../../../features/map/viewport';
import { MarkerLayer } from './MarkerLayer';
import { useCanvasMovement } from './useCanvasMovement';
import { usePressUnlessPanned } from './usePressUnlessPanned';
import { useSettledZoom } from './useSettledZoom';

// Leaves room for a marker on the edge of the drawing.
const PADDING = MARKER_SIZE / 2;
const REGION_MARGIN = 120;

/**
 * A drawing with markers that pans and zooms. children(view) draws under the markers and renderForeground(view) over
 * them, where view is { size, scale, liveScale, region }. placements are [{ point, x, y }] in fractions of the drawing.
 * The view moves once to each new focus, which is a placement or { x, y }.
 */
export function ZoomCanvas({ style, ...props }) {
  const [viewportSize, setViewportSize] = useState(null);

  // A covered screen can report an empty layout.
  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 2 * PADDING && layout.height > 2 * PADDING) setViewportSize(layout);
  }

  return (
    <View testID="zoom-canvas" onLayout={handleLayout} style={style}>
      {viewportSize && <MeasuredCanvas viewportSize={viewportSize} {...props} />}
    </View>
  );
}

function MeasuredCanvas({ ref, viewportSize, aspectRatio, placements, focus, startsOnMarkers, ...props }) {
  const { highlights, onOpenPoints, renderForeground, children } = props;
  const { liveScale, settledZoom, handleUpdate } = useSettledZoom();
  const { width, height } = viewportSize;
  const size = useMemo(
    () => fitContainer(aspectRatio, { width: width - 2 * PADDING, height: height - 2 * PADDING }),
    [aspectRatio, width, height],
  );

  const isMeasured =
    Math.abs(settledZoom.childWidth - size.width - 2 * PADDING) < 2 &&
    Math.abs(settledZoom.containerHeight - height) < 2;
  const { zoomRef, zoomBy, zoomInAt, markMoved } = useCanvasMovement({
    size,
    viewportSize,
    placements,
    focus,
    startsOnMarkers,
    isMeasured,
  });
  useImperativeHandle(ref, () => ({ zoomBy }));

  const { startPan, endPan, handlePress } = usePressUnlessPanned(onOpenPoints);
  function handlePanStart() {
    markMoved();
    startPan();
  }

  // ResumableZoom's own double tap always goes to maxScale.
  const doubleTap = Gesture.Tap().numberOfTaps(2).runOnJS(true).onStart(zoomInAt);

  const { scale } = settledZoom;
  const view = { size, scale, liveScale, region: getVisibleRegion(settledZoom, size, viewportSize, REGION_MARGIN) };
  return (
    <GestureDetector gesture={doubleTap}>
      <View collapsable={false} style={styles.viewport}>
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          tapsEnabled={false}
          maxScale={MAX_SCALE}
          scaleMode="clamp"
          onUpdate={handleUpdate}
          onPanStart={handlePanStart}
          onPanEnd={endPan}
          onPinchStart={markMoved}
        >
          <View style={styles.padding}>
            <View testID="drawing" style={size}>
              {children(view)}
            </View>
            <MarkerLayer
              placements={placements}
              size={size}
              scale={scale}
              liveScale={liveScale}
              highlights={highlights}
              onPress={handlePress}
            />
            <View style={styles.foreground}>{renderForeground?.(view)}</View>
          </View>
        </ResumableZoom>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  padding: { padding: PADDING },
  foreground: { position: 'absolute', inset: PADDING, pointerEvents: 'none' },
});
