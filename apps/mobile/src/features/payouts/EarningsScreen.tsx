import type { Earnings } from '@eightcount/contracts/earnings';
import { PLATFORM_FEE_PERCENT } from '@eightcount/domain/money';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { EarningsOverview } from '../../components/EarningsOverview';
import { PagedList } from '../../components/PagedList';
import { QueryView } from '../../components/QueryView';
import { useEarnings, useLessonEarnings } from '../../data/earnings';
import { AppBar } from '../../ui/AppBar';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { SectionHeading } from '../../ui/Headings';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { EarningsBalances } from './EarningsBalances';
import { EarningsLessonRow } from './EarningsLessonRow';

function EarningsHeader({ earnings }: { earnings: Earnings }): ReactNode {
  if (!earnings.currency) return null;
  return (
    <Column gap={24}>
      <EarningsOverview earnings={earnings} currency={earnings.currency} />
      <EarningsBalances earnings={earnings} currency={earnings.currency} />
      <SectionHeading title="Lessons">
        <SecondaryText>After the {PLATFORM_FEE_PERCENT}% fee</SecondaryText>
      </SectionHeading>
    </Column>
  );
}

function EarningsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={95} borderRadius={RADII.large} />
      <SkeletonBlock height={270} borderRadius={RADII.large} />
      <SkeletonBlock width={100} height={26} />
      <SkeletonBlock height={72} borderRadius={RADII.medium} />
    </Skeleton>
  );
}

export function EarningsScreen(): ReactNode {
  const totalsQuery = useEarnings();
  const lessonsQuery = useLessonEarnings();
  const refetchBoth: typeof lessonsQuery.refetch = () => {
    void totalsQuery.refetch();
    return lessonsQuery.refetch();
  };

  return (
    <Screen header={<AppBar title="Earnings" />}>
      <QueryView query={{ ...totalsQuery, refetch: refetchBoth }} skeleton={<EarningsSkeleton />}>
        {(earnings) => (
          <PagedList
            query={{ ...lessonsQuery, refetch: refetchBoth }}
            header={<EarningsHeader earnings={earnings} />}
            renderItem={(lesson) => <EarningsLessonRow lesson={lesson} />}
            estimatedItemSize={91}
            skeleton={<EarningsSkeleton />}
            emptyState={
              <EmptyState
                artwork={<IconArtwork icon={Wallet} />}
                title="No earnings yet"
                message="Confirm a request, and its price, fee and earnings appear here."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
