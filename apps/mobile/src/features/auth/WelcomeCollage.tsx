import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { Column, Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';

/** Shrinks on a short screen, so that the buttons below it stay visible. */
export function WelcomeCollage(): ReactNode {
  return (
    <Row gap={8} align="stretch" style={styles.collage}>
      <Column flex={224} gap={8}>
        <Cover styleId="salsa" style={styles.large} />
        <Cover styleId="hip-hop" style={styles.medium} />
      </Column>
      <Column flex={118} gap={8}>
        <Cover styleId="contemporary" style={styles.round} />
        <Cover styleId="ballet" style={styles.round} />
        <Cover styleId="breaking" style={styles.small} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  collage: { flexGrow: 1, minHeight: 180, maxHeight: 370 },
  large: { flex: 213 },
  medium: { flex: 149 },
  small: { flex: 1 },
  round: { flex: 1, borderRadius: RADII.full },
});
