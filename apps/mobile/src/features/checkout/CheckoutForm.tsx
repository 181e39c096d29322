import { bookingRequestSchema } from '@eightcount/contracts/bookings';
import type { ClassListing } from '@eightcount/contracts/catalog';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useRequestBooking } from '../../data/bookings';
import { useIsOnline } from '../../data/connectivity';
import { createClientId } from '../../data/createClientId';
import { useExitForm } from '../../navigation/formExit';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { usePorts } from '../../ports/Ports';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ScreenBody } from '../../ui/Screen';
import { useFormSubmit } from '../../ui/useSubmit';
import { CheckoutNoteField } from './CheckoutNoteField';
import { CheckoutNotice } from './CheckoutNotice';
import { CheckoutSummary } from './CheckoutSummary';
import { SlotTakenSheet } from './SlotTakenSheet';

interface CheckoutFormProps {
  listing: ClassListing;
  startUtc: string;
  onChangeSlot: (startUtc: string) => void;
}

const formSchema = bookingRequestSchema.pick({ dancerNote: true });

export function CheckoutForm({ listing, startUtc, onChangeSlot }: CheckoutFormProps): ReactNode {
  const navigation = useStackNavigation();
  const exitForm = useExitForm();
  const { haptics } = usePorts();
  const isOnline = useIsOnline();
  const requestBooking = useRequestBooking();
  const [checkoutId] = useState(createClientId);
  const [takenStartUtc, setTakenStartUtc] = useState<string>();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { dancerNote: '' } });
  const instructorName = getFirstName(listing.instructor.displayName);

  const { submit, isPending, error } = useFormSubmit(form, async ({ dancerNote }) => {
    try {
      const booking = await requestBooking.mutateAsync({
        classId: listing.id,
        startUtc,
        expectedPriceMinor: listing.priceMinor,
        expectedDurationMin: listing.durationMin,
        dancerNote,
        // A retry after a lost response repeats the key, and gets the same booking.
        idempotencyKey: `${checkoutId}-${startUtc}`,
      });
      haptics.trigger('notificationSuccess');
      exitForm(StackActions.popTo('Tabs'));
      navigation.navigate('Booking', { bookingId: booking.id });
    } catch (requestError) {
      if (!hasErrorCode(requestError, 'slot_taken')) throw requestError;
      haptics.trigger('notificationWarning');
      setTakenStartUtc(startUtc);
    }
  });

  function returnToCalendar(): void {
    setTakenStartUtc(undefined);
    navigation.goBack();
  }

  return (
    <ScreenBody
      footer={
        <BottomBar notice={<CheckoutNotice listing={listing} error={error} />}>
          <Button
            label={`Approve ${formatMoney(listing.priceMinor, listing.currency)} hold`}
            isDisabled={!isOnline}
            isLoading={isPending}
            onPress={submit}
          />
        </BottomBar>
      }
    >
      <CheckoutSummary
        listing={listing}
        startUtc={new Date(startUtc)}
        noteField={<CheckoutNoteField control={form.control} instructorName={instructorName} />}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} isSaving={isPending} />
      {takenStartUtc === startUtc && (
        <SlotTakenSheet
          listing={listing}
          takenStartUtc={startUtc}
          onSelect={onChangeSlot}
          onClose={returnToCalendar}
        />
      )}
    </ScreenBody>
  );
}
