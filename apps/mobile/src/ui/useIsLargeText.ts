import { useWindowDimensions } from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** Returns whether the user's text size is too large for two columns. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
