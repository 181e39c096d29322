import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';

const STEPS = [1, 2, 3];

export function SignUpProgress({ currentStep }: { currentStep: number }): ReactNode {
  const colors = useColors();
  return (
    <Row accessible role="img" aria-label={`Step ${currentStep} of ${STEPS.length}`} gap={6} justify="center">
      {STEPS.map((step) => (
        <View
          key={step}
          style={[styles.segment, { backgroundColor: step <= currentStep ? colors.primary : colors.border }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { width: 32, height: 4, borderRadius: RADII.full } });
