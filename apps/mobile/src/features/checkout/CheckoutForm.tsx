import type { ClassListing } from '@eightcount/contracts/catalog';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useRequestBooking } from '../../data/bookings';
import { useIsOnline } from '../../data/connectivity';
import { createClientId } from '../../data/createClientId';
import { useStackNavigation } from '../../navigation/params';
import { usePorts } from '../../ports/Ports';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { IconLine } from '../../ui/IconLine';
import { ScreenBody } from '../../ui/Screen';
import { useSubmit } from '../../ui/useSubmit';
import { CheckoutSummary } from './CheckoutSummary';
import { SlotTakenSheet } from './SlotTakenSheet';

interface CheckoutFormProps {
  listing: ClassListing;
  startUtc: string;
  onChangeSlot: (startUtc: string) => void;
}

export function CheckoutForm({ listing, startUtc, onChangeSlot }: CheckoutFormProps): ReactNode {
  const navigation = useStackNavigation();
  const { haptics } = usePorts();
  const isOnline = useIsOnline();
  const requestBooking = useRequestBooking();
  const [checkoutId] = useState(createClientId);
  const [takenStartUtc, setTakenStartUtc] = useState<string>();

  const { submit, isPending, error } = useSubmit(async () => {
    try {
      const booking = await requestBooking.mutateAsync({
        classId: listing.id,
        startUtc,
        expectedPriceMinor: listing.priceMinor,
        expectedDurationMin: listing.durationMin,
        // A retry after a lost response repeats the key, and gets the same booking.
        idempotencyKey: `${checkoutId}-${startUtc}`,
      });
      haptics.trigger('notificationSuccess');
      navigation.popTo('Tabs');
      navigation.navigate('Booking', { bookingId: booking.id });
    } catch (requestError) {
      if (!hasErrorCode(requestError, 'slot_taken')) throw requestError;
      haptics.trigger('notificationWarning');
      setTakenStartUtc(startUtc);
    }
  });

  return (
    <ScreenBody
      footer={
        <BottomBar notice={<ErrorNotice error={error} />}>
          <OfflineNotice action="request this time" />
          <IconLine icon={Lock} isCentered>
            You’re only charged when {getFirstName(listing.instructor.displayName)} confirms
          </IconLine>
          <Button
            label={`Approve ${formatMoney(listing.priceMinor, listing.currency)} hold`}
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={submit}
          />
        </BottomBar>
      }
    >
      <CheckoutSummary listing={listing} startUtc={new Date(startUtc)} />
      {takenStartUtc === startUtc && (
        <SlotTakenSheet
          listing={listing}
          takenStartUtc={startUtc}
          onSelect={onChangeSlot}
          onClose={() => navigation.goBack()}
        />
      )}
    </ScreenBody>
  );
}
