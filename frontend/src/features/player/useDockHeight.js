import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '../../components/TabBar';
import { spacing } from '../../theme';
import { usePlayer } from './usePlayer';

export const MINI_PLAYER_HEIGHT = 60;

export function useDockBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom - spacing.sm, spacing.md);
}

/** The space that a tab's content leaves free at the bottom, for the tab bar and the mini player. */
export function useDockHeight() {
  const hasTrack = usePlayer((state) => state.track !== null);
  return useDockBottomMargin() + TAB_BAR_HEIGHT + (hasTrack ? MINI_PLAYER_HEIGHT + spacing.sm : 0) + spacing.md;
}
