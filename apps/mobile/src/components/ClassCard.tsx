import type { ClassListing } from '@eightcount/contracts/catalog';
import { formatPrice } from '@eightcount/domain/money';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { Column, Row } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { SecondaryText, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsLargeText } from '../ui/useIsLargeText';
import { Avatar } from './Avatar';
import { Cover } from './Cover';
import { NextOpenTime } from './NextOpenTime';
import { Rating } from './Rating';
import { SaveClassButton } from './SaveClassButton';

export const CLASS_CARD_HEIGHT = 335;

export const ClassCard = memo(function ClassCard({ listing }: { listing: ClassListing }): ReactNode {
  const navigation = useStackNavigation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Class', { classId: listing.id })} style={styles.button}>
        <Cover styleId={listing.styleId} coverUrl={listing.coverUrl} style={styles.cover} />
        <Row style={styles.styleTag}>
          <Tag label={listing.styleName} tone="overlay" />
        </Row>
        <Row gap={12} align="flex-start">
          <Avatar user={listing.instructor} size={44} />
          <Column flex={1} gap={2}>
            <Row gap={12} justify="space-between">
              <Text variant="subtitle" numberOfLines={isLargeText ? 2 : 1} style={styles.shrinking}>
                {listing.title}
              </Text>
              <Text variant="subtitle">{formatPrice(listing.priceMinor, listing.currency)}</Text>
            </Row>
            <Row gap={8} isWrapping={isLargeText}>
              <SecondaryText numberOfLines={1} style={styles.shrinking}>
                {listing.instructor.displayName}
              </SecondaryText>
              <Rating rating={listing.instructor} isCompact />
              <View style={styles.duration}>
                <SecondaryText>{listing.durationMin} min</SecondaryText>
              </View>
            </Row>
            <NextOpenTime nextStartUtc={listing.nextStartUtc} isEmphasized />
          </Column>
        </Row>
      </Touchable>
      <View style={styles.saveButton}>
        <SaveClassButton classId={listing.id} overlaySize={34} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: 24 },
  button: { gap: 12 },
  cover: { aspectRatio: 3 / 2 },
  styleTag: { position: 'absolute', top: 14, left: 12, right: 60 },
  saveButton: { position: 'absolute', top: 5, right: 7 },
  shrinking: { flexShrink: 1 },
  duration: { marginLeft: 'auto' },
});
