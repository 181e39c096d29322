import type { Booking } from '@eightcount/contracts/bookings';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openRoom } from '../../api/roomClient';
import { Avatar } from '../../components/Avatar';
import { useApi } from '../../data/api';
import { useParticipants } from '../../data/participants';
import { usePorts } from '../../ports/Ports';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

type Presence = 'unknown' | 'present' | 'absent';

function usePeerPresence(bookingId: string): Presence {
  const api = useApi();
  const { network } = usePorts();
  const [presence, setPresence] = useState<Presence>('unknown');
  useEffect(() => {
    const room = openRoom(
      { network, api, bookingId },
      {
        onPeer: (peer) => setPresence(peer?.isPresent ? 'present' : 'absent'),
        onDisconnected: () => setPresence('unknown'),
        onClosed: () => setPresence('absent'),
      },
    );
    return room.close;
  }, [api, bookingId, network]);
  return presence;
}

/** Says whether the other party is in the call. */
export function RoomPresence({ booking }: { booking: Booking }): ReactNode {
  const { otherParty, otherFirstName } = useParticipants(booking);
  const presence = usePeerPresence(booking.id);
  const labels = {
    unknown: 'Checking the room',
    present: `${otherFirstName} is in the room`,
    absent: `${otherFirstName} isn’t here yet`,
  };
  return (
    <Row flex={1} gap={10}>
      <Avatar user={otherParty} size={32} />
      <Text
        aria-live="polite"
        variant="label"
        color={presence === 'present' ? 'textPrimary' : 'textSecondary'}
        numberOfLines={2}
        style={styles.label}
      >
        {labels[presence]}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
