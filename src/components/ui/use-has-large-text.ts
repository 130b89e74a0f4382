import { useWindowDimensions } from 'react-native';

/** The window width, at a font scale of 1, that the side-by-side layouts need. */
const MIN_UNSCALED_WIDTH = 350;

/** True when text is so large for the window that words would break in side-by-side columns. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_UNSCALED_WIDTH;
}
