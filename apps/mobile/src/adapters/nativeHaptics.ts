import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../ports/Haptics';

export const nativeHaptics: Haptics = { trigger: (effect) => HapticFeedback.trigger(effect) };
