import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 720;

/** True when the window is short for the size of its text, so that a layout should be compact. */
export function useIsShortScreen(): boolean {
  const { fontScale, height } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
