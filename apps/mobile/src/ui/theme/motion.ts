import { Easing } from 'react-native-reanimated';

const easing = Easing.bezier(0.2, 0, 0, 1);

/** Configurations for `withTiming`. */
export const MOTION = {
  fast: { duration: 120, easing },
  standard: { duration: 200, easing },
  slow: { duration: 320, easing },
};
