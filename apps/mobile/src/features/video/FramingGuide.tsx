import PersonStanding from 'lucide-react-native/icons/person-standing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Pill } from './Pill';

const CORNER_OFFSET = -3;

/** The top left corner, rotated into each position. */
const CORNERS = [
  { top: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: '0deg' }] },
  { top: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '90deg' }] },
  { bottom: CORNER_OFFSET, right: CORNER_OFFSET, transform: [{ rotate: '180deg' }] },
  { bottom: CORNER_OFFSET, left: CORNER_OFFSET, transform: [{ rotate: '270deg' }] },
];

/** Shows how far to step back. It is static: nothing analyses the picture. */
export function FramingGuide(): ReactNode {
  const borderColor = useColors().imageOverlay;
  return (
    <Column gap={12} align="center" style={[StyleSheet.absoluteFill, styles.container]}>
      <View style={[styles.outline, { borderColor }]}>
        {CORNERS.map((position, index) => (
          <View key={index} style={[styles.corner, position, { borderColor }]} />
        ))}
      </View>
      <Pill icon={PersonStanding} label="Step back until head and feet fit" />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 28, paddingBottom: 12, paddingHorizontal: 8 },
  outline: {
    flex: 1,
    aspectRatio: 0.6,
    maxWidth: '64%',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADII.medium,
  },
  corner: {
    position: 'absolute',
    width: 38,
    height: 38,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: RADII.medium + 2,
  },
});
