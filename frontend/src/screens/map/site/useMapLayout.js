import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscape } from '../../../common/useIsLandscape';
import { useDockHeight } from '../../../features/player/useDockHeight';
import { layout, spacing } from '../../../theme';

const SHEET_HEIGHT_FRACTION = 0.44;
const MAX_SHEET_HEIGHT = 400;
const MIN_SHEET_CONTENT_HEIGHT = 110;

/** Shares the screen among the Nearby sheet, the floating controls and the map. padding is what covers the map. */
export function useMapLayout(hasSheet) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const dockHeight = useDockHeight();
  const isLandscape = useIsLandscape();
  const [controlsSize, setControlsSize] = useState({ width: 0, height: 0 });

  const toolbarBottom = insets.top + layout.touchTarget + spacing.sm;
  const expandedHeight = height - toolbarBottom - spacing.sm;
  const portraitHeight = Math.max(
    Math.min(height * SHEET_HEIGHT_FRACTION, MAX_SHEET_HEIGHT),
    dockHeight + MIN_SHEET_CONTENT_HEIGHT,
  );
  const collapsedHeight = isLandscape ? expandedHeight : portraitHeight;
  const bottom = hasSheet && !isLandscape ? collapsedHeight : dockHeight;

  return {
    sheetHeights: { collapsedHeight, expandedHeight },
    controlsProps: {
      style: { bottom, right: insets.right, maxWidth: isLandscape ? layout.sidePanelWidth : '100%' },
      // A covered screen can report an empty layout.
      onLayout: ({ nativeEvent }) => nativeEvent.layout.width > 0 && setControlsSize(nativeEvent.layout),
    },
    padding: {
      top: toolbarBottom,
      right: insets.right + (isLandscape ? controlsSize.width : 0),
      bottom: bottom + (isLandscape ? 0 : controlsSize.height),
      left: insets.left + (hasSheet && isLandscape ? layout.sidePanelWidth + spacing.page : 0),
    },
  };
}
