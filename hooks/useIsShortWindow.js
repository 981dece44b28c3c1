// Whether the window is too short for the full-size layout, as on a 568 pt phone.
import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 700;

export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
