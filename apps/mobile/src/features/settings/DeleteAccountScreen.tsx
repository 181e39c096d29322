import type { DeletionPreview } from '@eightcount/contracts/account';
import type { Booking } from '@eightcount/contracts/bookings';
import { formatMoney } from '@eightcount/domain/money';
import Archive from 'lucide-react-native/icons/archive';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';
import { BookingRow } from '../../components/BookingRow';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryView } from '../../components/QueryView';
import { useDeleteAccount, useDeletionPreview } from '../../data/account';
import { useIsOnline } from '../../data/connectivity';
import { formatCount } from '../../format/counts';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { PageHeading } from '../../ui/Headings';
import { InfoRow } from '../../ui/InfoRow';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { useSignOutAndClear } from './useSignOutAndClear';

function BlockingBookings({ bookings }: { bookings: Booking[] }): ReactNode {
  return (
    <ScreenBody gap={0}>
      <PageHeading title="You still have lessons">
        You can delete your account once these are finished or cancelled.
      </PageHeading>
      <DividedList>
        {bookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </DividedList>
    </ScreenBody>
  );
}

function DeletionSummary({
  preview: { pendingRequestCount, unpaidBalance },
}: {
  preview: DeletionPreview;
}): ReactNode {
  const isOnline = useIsOnline();
  const deleteAccount = useDeleteAccount();
  const signOut = useSignOutAndClear();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ScreenBody
      footer={
        <BottomBar notice={<OfflineNotice action="delete your account" />}>
          <Button
            label="Delete account"
            variant="destructive"
            isDisabled={!isOnline}
            onPress={() => setIsSheetOpen(true)}
          />
        </BottomBar>
      }
    >
      <PageHeading title="Delete your account">Here’s what happens. It can’t be undone.</PageHeading>
      <InfoRow
        icon={UserX}
        title="Your details are removed"
        detail="Your name, e-mail address, photos, classes and everything you wrote."
      />
      <InfoRow
        icon={Archive}
        title="Past lessons stay, without your name"
        detail="Bookings, stars and payments remain under “Deleted user”."
      />
      {pendingRequestCount > 0 && (
        <InfoRow
          icon={Hourglass}
          title={`${formatCount(pendingRequestCount, 'open request')} will be cancelled`}
          detail="Every hold is released."
        />
      )}
      {unpaidBalance && (
        <InfoRow
          icon={Landmark}
          title={`You’ll still get your ${formatMoney(unpaidBalance.amountMinor, unpaidBalance.currency)}`}
          detail="We keep your payout account until that’s paid."
        />
      )}
      {isSheetOpen && (
        <ConfirmationSheet
          title="Delete your account for good?"
          message="You’ll be signed out on every device."
          confirmLabel="Delete for good"
          dismissLabel="Keep my account"
          onConfirm={() => deleteAccount.mutateAsync().then(signOut)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenBody>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const query = useDeletionPreview();
  return (
    <Screen header={<AppBar />}>
      <QueryView query={query} skeleton={<ListSkeleton imageSize={44} />}>
        {(preview) =>
          preview.confirmedBookings.length > 0 ? (
            <BlockingBookings bookings={preview.confirmedBookings} />
          ) : (
            <DeletionSummary preview={preview} />
          )
        }
      </QueryView>
    </Screen>
  );
}
