import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from './theme/colors';
import { useColors } from './theme/useColors';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'textPrimary',
  isFilled = false,
}: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colorValue}
        fill={isFilled ? colorValue : 'none'}
        strokeWidth={size > 20 ? 1.8 : 2}
      />
    </View>
  );
}
