import type { ClassListing } from '@eightcount/contracts/catalog';
import { CLASS_LEVEL_LABELS } from '@eightcount/contracts/classes';
import { getFirstName } from '@eightcount/domain/names';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Cover } from '../../components/Cover';
import { JoinNotice } from '../../components/JoinNotice';
import { UserLine } from '../../components/UserLine';
import { useBookings } from '../../data/bookings';
import { useStackNavigation } from '../../navigation/params';
import { IconButton } from '../../ui/IconButton';
import { IconLine } from '../../ui/IconLine';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';

export function ClassDetails({ listing }: { listing: ClassListing }): ReactNode {
  const navigation = useStackNavigation();
  const nextBooking = useBookings({ role: 'dancer', view: 'upcoming', classId: listing.id }).data?.[0];
  return (
    <>
      <View style={styles.header}>
        <Cover styleId={listing.styleId} coverUrl={listing.coverUrl} style={styles.cover} />
        <Row style={styles.headerActions}>
          <IconButton icon={ArrowLeft} label="Back" tone="overlay" onPress={() => navigation.goBack()} />
        </Row>
      </View>
      <Column gap={4}>
        <Text variant="label" color="primary">
          {listing.styleName} · Live, one to one
        </Text>
        <Text role="heading" variant="headline">
          {listing.title}
        </Text>
      </Column>
      {nextBooking && <JoinNotice booking={nextBooking} />}
      <UserLine
        user={listing.instructor}
        detail={`${listing.durationMin} min · ${CLASS_LEVEL_LABELS[listing.level]}`}
      />
      <Text>{listing.description}</Text>
      <IconLine icon={ShieldCheck}>
        You only pay once {getFirstName(listing.instructor.displayName)} confirms
      </IconLine>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -12 },
  cover: { aspectRatio: 374 / 299, borderRadius: RADII.extraLarge },
  headerActions: { position: 'absolute', top: 12, left: 12, right: 12 },
});
