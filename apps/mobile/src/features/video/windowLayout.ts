import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_PORTRAIT_HEIGHT = 700;
const MIN_REGULAR_LANDSCAPE_HEIGHT = 380;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** Returns whether the window is too short for the full-size layout of its orientation. */
export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  return height < (useIsLandscape() ? MIN_REGULAR_LANDSCAPE_HEIGHT : MIN_REGULAR_PORTRAIT_HEIGHT);
}
