import Download from 'lucide-react-native/icons/download';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PagedList } from '../../components/PagedList';
import { useCreateExportLink } from '../../data/account';
import { useBlockedUsers } from '../../data/blocks';
import { usePorts } from '../../ports/Ports';
import { AppBar } from '../../ui/AppBar';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { SectionHeading } from '../../ui/Headings';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';
import { BlockedUserRow } from './BlockedUserRow';

function DataExportSection(): ReactNode {
  const { links, network } = usePorts();
  const createExportLink = useCreateExportLink();
  const { submit, isPending, error } = useSubmit(async () => {
    const { url } = await createExportLink.mutateAsync();
    await links.openUrl(network.serverUrl + url);
  });
  return (
    <Column gap={12}>
      <Column gap={4}>
        <SectionHeading title="Your data" />
        <SecondaryText>
          Get your profile, bookings, messages and reviews as one file. It downloads in your browser.
        </SecondaryText>
      </Column>
      <Button
        label="Download my data"
        icon={Download}
        variant="outlined"
        isCompact
        isLoading={isPending}
        onPress={submit}
      />
      <ErrorNotice error={error} />
    </Column>
  );
}

export function PrivacyScreen(): ReactNode {
  const blockedUsers = useBlockedUsers();
  return (
    <Screen header={<AppBar title="Privacy" />}>
      <PagedList
        query={blockedUsers}
        header={
          <Column gap={24}>
            <DataExportSection />
            <Divider />
            <Column gap={4}>
              <SectionHeading title="Blocked people" />
              <SecondaryText>
                You can’t message or book each other. Lessons you already booked stay as they are.
              </SecondaryText>
            </Column>
          </Column>
        }
        renderItem={(user) => <BlockedUserRow user={user} />}
        estimatedItemSize={60}
        skeleton={<ListSkeleton imageSize={44} />}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={UserCheck} />}
            title="Nobody is blocked"
            message="You can block someone from your conversation with them."
          />
        }
      />
    </Screen>
  );
}
