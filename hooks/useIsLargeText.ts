import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.5;

/**
 * Returns true if the font scale is at least `MIN_LARGE_FONT_SCALE`. Components then hide
 * decorative icons and thumbnails.
 */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
