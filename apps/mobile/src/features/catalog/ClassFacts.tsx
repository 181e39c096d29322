import type { ClassListing } from '@eightcount/contracts/catalog';
import { CLASS_LEVEL_LABELS } from '@eightcount/contracts/classes';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../format/counts';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/useColors';
import { useIsLargeText } from '../../ui/useIsLargeText';

/** The instructor's rating, the duration and the level, side by side. */
export function ClassFacts({ listing }: { listing: ClassListing }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { ratingAvg, ratingCount } = listing.instructor;
  const facts = [
    ratingCount > 0
      ? { icon: Star, value: ratingAvg.toFixed(1), label: formatCount(ratingCount, 'review') }
      : { icon: Star, value: 'New', label: 'No reviews' },
    { value: `${listing.durationMin} min`, label: 'Duration' },
    { value: CLASS_LEVEL_LABELS[listing.level], label: 'Level' },
  ];
  const Container = isLargeText ? Column : Row;
  return (
    <Container gap={8}>
      {facts.map(({ icon, value, label }, index) => (
        <Column
          key={label}
          accessible
          style={[
            styles.fact,
            index > 0 && !isLargeText && styles.divided,
            { borderLeftColor: colors.border },
          ]}
        >
          <Row gap={4}>
            {icon && <Icon icon={icon} size={14} isFilled />}
            <Text variant="bodyStrong">{value}</Text>
          </Row>
          <SecondaryText>{label}</SecondaryText>
        </Column>
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  fact: { flexGrow: 1 },
  divided: { paddingLeft: 16, borderLeftWidth: 1 },
});
