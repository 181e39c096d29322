export type HapticEffect =
  'selection' | 'impactLight' | 'notificationSuccess' | 'notificationWarning' | 'notificationError';

export interface Haptics {
  trigger: (effect: HapticEffect) => void;
}
