import type { ClassListing } from '@eightcount/contracts/catalog';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

function formatTerms({ priceMinor, currency, durationMin }: ClassListing): string {
  return `${formatMoney(priceMinor, currency)} for ${durationMin} min`;
}

/** Renders nothing until the price or duration of `listing` differs from that of the first render. */
export function ChangedTermsNotice({ listing }: { listing: ClassListing }): ReactNode {
  const terms = formatTerms(listing);
  const [initialTerms] = useState(terms);
  if (terms === initialTerms) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`Now ${terms}`}
      detail={`${getFirstName(listing.instructor.displayName)} changed it from ${initialTerms}.`}
    />
  );
}
