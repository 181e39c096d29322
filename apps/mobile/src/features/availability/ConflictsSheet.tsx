import type { Booking } from '@eightcount/contracts/bookings';
import type { ReactNode } from 'react';
import { BookingRow } from '../../components/BookingRow';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { Text } from '../../ui/Text';

export function ConflictsSheet({
  bookings,
  onClose,
}: {
  bookings: Booking[];
  onClose: () => void;
}): ReactNode {
  if (bookings.length === 0) return null;
  return (
    <BottomSheet
      title="Outside your hours"
      onClose={onClose}
      footer={
        <Button label={bookings.length === 1 ? 'Keep this lesson' : 'Keep these lessons'} onPress={onClose} />
      }
    >
      <Text color="textSecondary">
        Your availability is saved, and bookings stay as they are. Open one to move or cancel it.
      </Text>
      <DividedList>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </DividedList>
    </BottomSheet>
  );
}
