import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { useClassListing } from '../../data/catalog';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { RADII } from '../../ui/theme/metrics';
import { CheckoutForm } from './CheckoutForm';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>): ReactNode {
  const query = useClassListing(route.params.classId);
  return (
    <Screen header={<AppBar title="Request lesson" />}>
      <QueryView query={query} skeleton={<ListSkeleton imageSize={88} imageRadius={RADII.medium} />}>
        {(listing) => (
          <CheckoutForm
            listing={listing}
            startUtc={route.params.startUtc}
            onChangeSlot={(startUtc) => navigation.setParams({ startUtc })}
          />
        )}
      </QueryView>
    </Screen>
  );
}
