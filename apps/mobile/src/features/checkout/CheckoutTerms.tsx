import { getExpiresAt, getFreeCancellationEndsAt } from '@eightcount/domain/bookingDeadlines';
import { formatDeadline } from '@eightcount/domain/timeLabels';
import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { formatCountdown } from '../../format/countdowns';
import { InfoRow } from '../../ui/InfoRow';

export function CheckoutTerms({
  startUtc,
  instructorName,
}: {
  startUtc: Date;
  instructorName: string;
}): ReactNode {
  const now = useNow();
  const locale = useLocale();
  const expiresAt = getExpiresAt(now, startUtc);
  const freeCancellationEndsAt = getFreeCancellationEndsAt(startUtc);
  return (
    <>
      <InfoRow
        icon={Hourglass}
        title={`${instructorName} has ${formatCountdown(expiresAt, now)} to confirm`}
        detail={`No answer by ${formatDeadline(expiresAt, locale)} your time? We release the hold and you pay nothing.`}
      />
      {now < freeCancellationEndsAt ? (
        <InfoRow
          icon={RotateCcw}
          title="Free to cancel until 24 hours before"
          detail={`Full refund until ${formatDeadline(freeCancellationEndsAt, locale)} your time. After that, a refund only if ${instructorName} cancels.`}
        />
      ) : (
        <InfoRow
          icon={TriangleAlert}
          title={`No refund once ${instructorName} confirms`}
          detail="This lesson is within 24 hours. You can cancel the request for free until it’s confirmed."
        />
      )}
    </>
  );
}
