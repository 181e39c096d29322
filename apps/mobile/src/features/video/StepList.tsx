import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DividedList } from '../../ui/DividedList';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function StepList({ steps }: { steps: { text: ReactNode; tag?: ReactNode }[] }): ReactNode {
  return (
    <DividedList>
      {steps.map(({ text, tag }, index) => (
        <Row key={index} gap={12} style={styles.row}>
          <Text variant="title" color="textSecondary" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.text}>{text}</Text>
          {tag}
        </Row>
      ))}
    </DividedList>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: 6 },
  number: { minWidth: 20 },
  text: { flex: 1 },
});
