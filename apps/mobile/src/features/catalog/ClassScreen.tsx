import type { ClassListing } from '@eightcount/contracts/catalog';
import { formatPrice } from '@eightcount/domain/money';
import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { useClassListing } from '../../data/catalog';
import { useUser } from '../../data/session';
import { useStackNavigation, type ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Screen, ScreenBody } from '../../ui/Screen';
import { SecondaryText, Text } from '../../ui/Text';
import { ClassCardSkeleton } from './ClassCardSkeleton';
import { ClassDetails } from './ClassDetails';

function ClassBottomBar({ listing }: { listing: ClassListing }): ReactNode {
  const navigation = useStackNavigation();
  const isOwner = useUser().id === listing.instructorId;
  const price = (
    <Text variant="title">
      {formatPrice(listing.priceMinor, listing.currency)} <SecondaryText>{listing.currency}</SecondaryText>
    </Text>
  );
  return (
    <BottomBar summary={price}>
      <Button
        label={isOwner ? 'Edit class' : 'Pick a time'}
        onPress={() =>
          navigation.navigate(isOwner ? 'ClassEditor' : 'ClassCalendar', { classId: listing.id })
        }
      />
    </BottomBar>
  );
}

export function ClassScreen({ route }: ScreenProps<'Class'>): ReactNode {
  const query = useClassListing(route.params.classId);
  return (
    <Screen header={(!query.data || query.isError) && <AppBar />}>
      <QueryView query={query} skeleton={<ClassCardSkeleton />}>
        {(listing) => (
          <ScreenBody gap={16} footer={<ClassBottomBar listing={listing} />}>
            <ClassDetails listing={listing} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
