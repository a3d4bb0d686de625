import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 375;

/** True on a small phone, and on a larger one with large text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WINDOW_WIDTH;
}
