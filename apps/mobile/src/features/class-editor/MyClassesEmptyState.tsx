import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Cover } from '../../components/Cover';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';

/** The height of this content plus the screen's bars. The remaining height centres the content. */
const OCCUPIED_HEIGHT = 600;
const FRAME_WIDTH = 4;

export function MyClassesEmptyState(): ReactNode {
  const colors = useColors();
  const paddingTop = Math.max(0, (useWindowDimensions().height - OCCUPIED_HEIGHT) / 2);
  return (
    <Column gap={12} align="center" style={{ paddingTop }}>
      <Row justify="center" style={styles.artwork}>
        <Cover styleId="jazz" style={[styles.sideCover, styles.leftCover]} />
        <Cover styleId="hip-hop" style={[styles.sideCover, styles.rightCover]} />
        <View style={[styles.frame, { backgroundColor: colors.background }]}>
          <Cover styleId="flamenco" style={styles.centerCover} />
        </View>
      </Row>
      <Text role="heading" variant="headline" align="center">
        What will you{'\n'}teach first?
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        Pick a style, set your price and choose your hours. We handle bookings, payments and video.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { width: '100%', maxWidth: 350, marginBottom: 24 },
  frame: { width: '48%', padding: FRAME_WIDTH, borderRadius: RADII.large + FRAME_WIDTH },
  centerCover: { width: '100%', aspectRatio: 1 },
  sideCover: { position: 'absolute', bottom: '8%', width: '34%', aspectRatio: 1 },
  leftCover: { left: '1%', transform: [{ rotate: '-9deg' }] },
  rightCover: { right: '1%', transform: [{ rotate: '9deg' }] },
  message: { maxWidth: 290 },
});
