import { Dimensions, useWindowDimensions } from 'react-native';

const MIN_TABLET_SCREEN_SIDE = 600;
const MIN_COMPACT_WINDOW_WIDTH = 700;
const MIN_WIDE_WINDOW_WIDTH = 1100;

/** A phone keeps the phone layout in landscape; a tablet takes it in a narrow split view. */
export function useLayout(): 'phone' | 'tabletCompact' | 'tabletWide' {
  const { width } = useWindowDimensions();
  const screen = Dimensions.get('screen');
  const isPhone = Math.min(screen.width, screen.height) < MIN_TABLET_SCREEN_SIDE;
  if (isPhone || width < MIN_COMPACT_WINDOW_WIDTH) return 'phone';
  return width < MIN_WIDE_WINDOW_WIDTH ? 'tabletCompact' : 'tabletWide';
}
