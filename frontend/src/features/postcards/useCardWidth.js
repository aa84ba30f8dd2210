import { useWindowDimensions } from 'react-native';
import { layout, spacing } from '../../theme';
import { POSTCARD_ASPECT_RATIO } from './postcardFormat';

const MAX_WINDOW_HEIGHT_FRACTION = 0.45;

/** The width of a card that fills the page's column and leaves room for the controls under it. */
export function useCardWidth() {
  const { width, height } = useWindowDimensions();
  const columnWidth = Math.min(width, layout.maxContentWidth) - 2 * spacing.page;
  return Math.floor(Math.min(columnWidth, height * MAX_WINDOW_HEIGHT_FRACTION * POSTCARD_ASPECT_RATIO));
}
