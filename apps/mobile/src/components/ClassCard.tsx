import type { ClassListing } from '@eightcount/contracts/catalog';
import { formatPrice } from '@eightcount/domain/money';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../navigation/params';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Avatar } from './Avatar';
import { Cover } from './Cover';
import { Rating } from './Rating';

export const ClassCard = memo(function ClassCard({ listing }: { listing: ClassListing }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Class', { classId: listing.id })} style={styles.card}>
      <Cover styleId={listing.styleId} coverUrl={listing.coverUrl} style={styles.cover} />
      <Row style={styles.overlay}>
        <Tag label={listing.styleName} tone="overlay" />
      </Row>
      <Row gap={12} align="flex-start">
        <Avatar user={listing.instructor} size={44} />
        <Column flex={1} gap={2}>
          <Text variant="subtitle" numberOfLines={1}>
            {listing.title}
          </Text>
          <Row gap={8}>
            <SecondaryText numberOfLines={1} style={styles.name}>
              {listing.instructor.displayName}
            </SecondaryText>
            <Rating rating={listing.instructor} isCompact />
          </Row>
        </Column>
        <Column gap={2} align="flex-end">
          <Text variant="subtitle">{formatPrice(listing.priceMinor, listing.currency)}</Text>
          <SecondaryText>{listing.durationMin} min</SecondaryText>
        </Column>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 24 },
  cover: { aspectRatio: 3 / 2 },
  overlay: { position: 'absolute', top: 14, left: 12, right: 60 },
  name: { flexShrink: 1 },
});
