import { useWindowDimensions } from 'react-native';

const RAIL_MIN_WIDTH = 600;
const TWO_PANE_MIN_WIDTH = 900;

interface Layout {
  /** True below 600 points: bottom bar and teal headers. */
  isPhone: boolean;
  /** True from 900 points: split views and side panels sit beside the main content. */
  hasTwoPanes: boolean;
}

/** Classifies the window by width, so that rotation and split-screen change the layout. */
export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { isPhone: width < RAIL_MIN_WIDTH, hasTwoPanes: width >= TWO_PANE_MIN_WIDTH };
}
