import { toBookingState, type Booking } from '@eightcount/contracts/bookings';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { formatMoney } from '@eightcount/domain/money';
import { getRefundMinor } from '@eightcount/domain/refunds';
import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useCancelBooking } from '../../data/bookings';
import { useNow } from '../../data/clock';
import { useParticipants, type Participants } from '../../data/participants';
import { AmountRow } from '../../ui/AmountRow';
import { Column } from '../../ui/Stack';

interface CancelSheetProps {
  booking: Booking;
  onClose: () => void;
}

type SheetLabels = Record<'title' | 'message' | 'confirmLabel' | 'dismissLabel', string>;

function getRequestLabels(price: string): SheetLabels {
  return {
    title: 'Cancel your request?',
    message: `We’ll release the ${price} hold. You pay nothing.`,
    confirmLabel: 'Cancel and release hold',
    dismissLabel: 'Keep request',
  };
}

function getLessonLabels(refund: string | null, { role, otherFirstName }: Participants): SheetLabels {
  const refundMessage =
    role === 'dancer'
      ? `You get the full price back, and we’ll let ${otherFirstName} know.`
      : `${otherFirstName} gets the full price back, and you earn nothing for this lesson.`;
  return {
    title: 'Cancel this lesson?',
    message: refund ? refundMessage : 'The lesson starts within 24 hours, so there is no refund.',
    confirmLabel: refund ? `Cancel and refund ${refund}` : 'Cancel without a refund',
    dismissLabel: 'Keep lesson',
  };
}

export function CancelSheet({ booking, onClose }: CancelSheetProps): ReactNode {
  const participants = useParticipants(booking);
  const cancelBooking = useCancelBooking(booking.id);
  const currentTerms = {
    expectedStatus: booking.status,
    expectedRefundMinor: getRefundMinor(toBookingState(booking), participants.role, useNow()),
  };
  // The terms change only after the server refuses them, so a tap never accepts terms that appeared just before it.
  const [initialTerms] = useState(currentTerms);
  const [wereTermsRefused, setWereTermsRefused] = useState(false);
  const terms = wereTermsRefused ? currentTerms : initialTerms;

  const isRequest = terms.expectedStatus === 'requested';
  const price = formatMoney(booking.priceMinor, booking.currency);
  const refund = formatMoney(terms.expectedRefundMinor, booking.currency);
  const labels = isRequest
    ? getRequestLabels(price)
    : getLessonLabels(terms.expectedRefundMinor > 0 ? refund : null, participants);

  async function submitCancellation(): Promise<void> {
    try {
      await cancelBooking.mutateAsync(terms);
    } catch (error) {
      if (hasErrorCode(error, 'terms_changed')) setWereTermsRefused(true);
      throw error;
    }
  }

  return (
    <ConfirmationSheet {...labels} onConfirm={submitCancellation} onClose={onClose}>
      {!isRequest && (
        <Column gap={10}>
          <AmountRow label="Paid" amount={price} />
          <AmountRow label="Refund" amount={refund} isTotal />
        </Column>
      )}
    </ConfirmationSheet>
  );
}
