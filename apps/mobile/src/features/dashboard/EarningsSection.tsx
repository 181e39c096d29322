import { PLATFORM_FEE_PERCENT } from '@eightcount/domain/money';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { EarningsOverview } from '../../components/EarningsOverview';
import { SectionQueryView } from '../../components/SectionQueryView';
import { useEarnings } from '../../data/earnings';
import { SectionHeading } from '../../ui/Headings';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';

export function EarningsSection(): ReactNode {
  const query = useEarnings();
  return (
    <Column gap={10}>
      <SectionHeading title="Earnings">
        <SecondaryText>After the {PLATFORM_FEE_PERCENT}% fee</SecondaryText>
      </SectionHeading>
      <SectionQueryView query={query} subject="your earnings" skeletonHeight={95}>
        {(earnings) =>
          earnings.currency ? (
            <EarningsOverview earnings={earnings} currency={earnings.currency} />
          ) : (
            <Notice
              tone="muted"
              icon={Wallet}
              title="No earnings yet"
              detail="They start with your first lesson."
            />
          )
        }
      </SectionQueryView>
    </Column>
  );
}
