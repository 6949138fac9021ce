import { useWindowDimensions } from 'react-native';

// Below this window width, in points divided by the font scale, long Kazakh words do not fit beside an icon.
const MIN_SCALED_WIDTH = 250;

/** Whether the text is so large for the window that decorative icons should give their width to it. */
export function useLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
