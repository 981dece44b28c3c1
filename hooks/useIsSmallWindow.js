// Whether the window is too small for the full-size layout, as on a 320 × 568 pt phone.
import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 360;
const MIN_FULL_LAYOUT_HEIGHT = 700;

export function useIsSmallWindow() {
  const { width, height } = useWindowDimensions();
  return width < MIN_FULL_LAYOUT_WIDTH || height < MIN_FULL_LAYOUT_HEIGHT;
}
