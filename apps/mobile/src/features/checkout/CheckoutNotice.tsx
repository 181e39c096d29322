import type { ClassListing } from '@eightcount/contracts/catalog';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useIsOnline } from '../../data/connectivity';
import { IconLine } from '../../ui/IconLine';
import { Notice } from '../../ui/Notice';

function formatTerms({ priceMinor, currency, durationMin }: ClassListing): string {
  return `${formatMoney(priceMinor, currency)} for ${durationMin} min`;
}

/** The one line above Approve. It reports terms that differ from those of the first render. */
export function CheckoutNotice({
  listing,
  error,
}: {
  listing: ClassListing;
  error: Error | null;
}): ReactNode {
  const isOnline = useIsOnline();
  const instructorName = getFirstName(listing.instructor.displayName);
  const terms = formatTerms(listing);
  const [initialTerms] = useState(terms);

  if (!isOnline) return <OfflineNotice action="request this time" />;
  if (terms !== initialTerms && (!error || hasErrorCode(error, 'terms_changed'))) {
    return (
      <Notice
        tone="error"
        icon={TriangleAlert}
        title={`Now ${terms}`}
        detail={`${instructorName} changed it from ${initialTerms}. Nothing is held until you approve.`}
      />
    );
  }
  if (error) return <ErrorNotice error={error} />;
  return (
    <IconLine icon={Lock} isCentered>
      You’re only charged when {instructorName} confirms
    </IconLine>
  );
}
