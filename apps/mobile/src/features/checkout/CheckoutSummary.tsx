import type { ClassListing } from '@eightcount/contracts/catalog';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { Cover } from '../../components/Cover';
import { DualTime } from '../../components/DualTime';
import { UserLine } from '../../components/UserLine';
import { useLocale } from '../../data/locale';
import { AmountRow } from '../../ui/AmountRow';
import { Divider } from '../../ui/Divider';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CheckoutTerms } from './CheckoutTerms';

interface CheckoutSummaryProps {
  listing: ClassListing;
  startUtc: Date;
  noteField: ReactNode;
}

export function CheckoutSummary({ listing, startUtc, noteField }: CheckoutSummaryProps): ReactNode {
  const { timeZone } = useLocale();
  const { instructor, durationMin, currency } = listing;
  const price = formatMoney(listing.priceMinor, currency);
  return (
    <>
      <Row gap={14}>
        <Cover styleId={listing.styleId} coverUrl={listing.coverUrl} size={88} />
        <Column flex={1} gap={6}>
          <Text variant="title">{listing.title}</Text>
          <UserLine user={instructor} detail={`${durationMin} min`} />
        </Column>
      </Row>
      <DualTime
        instant={startUtc}
        instructorZone={{ timeZone: instructor.timeZone }}
        dancerZone={{ timeZone, label: 'Your time' }}
      />
      <CheckoutTerms startUtc={startUtc} instructorName={getFirstName(instructor.displayName)} />
      {noteField}
      <Divider />
      <Column gap={10}>
        <AmountRow label={`${durationMin}-minute lesson`} amount={price} />
        <AmountRow label="Charged now" amount={formatMoney(0, currency)} />
        <AmountRow label={`Total to hold (${currency})`} amount={price} isTotal />
      </Column>
    </>
  );
}
