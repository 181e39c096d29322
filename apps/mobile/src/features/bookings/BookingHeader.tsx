import type { Booking } from '@eightcount/contracts/bookings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { DualTime } from '../../components/DualTime';
import { StatusBadge } from '../../components/StatusBadge';
import { UserLine } from '../../components/UserLine';
import { useLocale } from '../../data/locale';
import { useParticipants } from '../../data/participants';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

/** A longer title would take more than three lines of the headline type. */
const MAX_HEADLINE_LENGTH = 32;

/** The status, the class, the other party, and the start in both parties' zones. */
export function BookingHeader({ booking }: { booking: Booking }): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const { role, otherParty, otherFirstName } = useParticipants(booking);
  const readerZone = { timeZone: useLocale().timeZone, label: 'Your time' };
  const hasSmallTitle = isNarrowScreen || booking.classTitle.length > MAX_HEADLINE_LENGTH;
  return (
    <>
      <Row gap={16} align="flex-start">
        <Column flex={1} gap={6}>
          <Row>
            <StatusBadge status={booking.status} />
          </Row>
          <Text role="heading" variant={hasSmallTitle ? 'title' : 'headline'}>
            {booking.classTitle}
          </Text>
          <UserLine user={otherParty} detail={`${booking.durationMin} min`} />
        </Column>
        <Cover
          styleId={booking.styleId}
          coverUrl={booking.coverUrl}
          size={isNarrowScreen ? 88 : 132}
          style={styles.cover}
        />
      </Row>
      <DualTime
        instant={new Date(booking.startUtc)}
        instructorZone={role === 'instructor' ? readerZone : { timeZone: otherParty.timeZone }}
        dancerZone={
          role === 'dancer'
            ? readerZone
            : { timeZone: otherParty.timeZone, label: `${otherFirstName}’s time` }
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: RADII.large } });
