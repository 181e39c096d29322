import type { HapticEffect, Haptics } from '../../src/ports/Haptics';

export function createFakeHaptics(): Haptics & { effects: HapticEffect[] } {
  const effects: HapticEffect[] = [];
  return { effects, trigger: (effect) => effects.push(effect) };
}
