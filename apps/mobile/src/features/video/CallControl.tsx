import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { ColorName } from '../../ui/theme/colors';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

export interface Control {
  icon: LucideIcon;
  label: string;
  /** Set while the control is toggled. It replaces `label`. */
  toggledLabel?: string;
  fill?: ColorName;
  onPress: () => void;
}

const SIZES = {
  small: { diameter: 52, iconSize: 24, textVariant: 'caption' },
  medium: { diameter: 64, iconSize: 34, textVariant: 'label' },
  large: { diameter: 80, iconSize: 44, textVariant: 'callLabel' },
} as const;

type ControlSize = keyof typeof SIZES;

function CallControl({ control, size }: { control: Control; size: ControlSize }): ReactNode {
  const colors = useColors();
  const { icon, label, toggledLabel, fill = 'callControl', onPress } = control;
  const { diameter, iconSize, textVariant } = SIZES[size];
  const backgroundColor = colors[toggledLabel ? 'imageOverlay' : fill];
  return (
    <Touchable haptic="impactLight" onPress={onPress} style={styles.control}>
      <View style={[styles.circle, { maxWidth: diameter, maxHeight: diameter, backgroundColor }]}>
        <Icon icon={icon} size={iconSize} color={toggledLabel ? 'onImageOverlay' : 'imageOverlay'} />
      </View>
      <Text variant={textVariant} numberOfLines={1} adjustsFontSizeToFit allowFontScaling={size === 'small'}>
        {toggledLabel ?? label}
      </Text>
    </Touchable>
  );
}

interface ControlGridProps {
  controls: Control[];
  size?: ControlSize;
  /** By default the controls fill one row, or rows of three at large text sizes. */
  columnCount?: number;
}

export function ControlGrid({ controls, size = 'small', columnCount }: ControlGridProps): ReactNode {
  const defaultColumnCount = useIsLargeText() ? 3 : controls.length;
  // Rounded down, so that a rounding error cannot wrap the last column.
  const widthPercent = Math.floor(1000 / (columnCount ?? defaultColumnCount)) / 10;
  return (
    <Row isWrapping justify="center" align="flex-start" style={styles.grid}>
      {controls.map((control) => (
        <View key={control.label} style={{ width: `${widthPercent}%` }}>
          <CallControl control={control} size={size} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 10 },
  control: { alignItems: 'center', gap: 5 },
  circle: {
    width: '90%',
    aspectRatio: 1,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
