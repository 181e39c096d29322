import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useCreateCalendarFeed, useDeleteCalendarFeed } from '../../data/calendar';
import { useIsOnline } from '../../data/connectivity';
import { usePorts } from '../../ports/Ports';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { PageHeading } from '../../ui/Headings';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { useSubmit } from '../../ui/useSubmit';
import { CalendarArtwork } from './CalendarArtwork';

function FeedUrlRow({ url }: { url: string }): ReactNode {
  const { links } = usePorts();
  return (
    <Row gap={4} style={[styles.urlRow, { backgroundColor: useColors().surfaceVariant }]}>
      <Text variant="bodySmall" numberOfLines={1} style={styles.url}>
        {url}
      </Text>
      <IconButton
        icon={Share}
        label="Copy or share link"
        onPress={() => void links.shareUrl(url, 'Eightcount lessons')}
      />
    </Row>
  );
}

export function CalendarFeedDetails({
  url,
  refetch,
}: {
  url: string;
  refetch: () => Promise<unknown>;
}): ReactNode {
  const { links } = usePorts();
  const isOnline = useIsOnline();
  const refreshControl = useRefreshControl(refetch);
  const [openSheet, setOpenSheet] = useState<'reset' | 'delete'>();
  const { mutateAsync: createFeed } = useCreateCalendarFeed();
  const { mutateAsync: deleteFeed } = useDeleteCalendarFeed();
  const { submit: openUrl, error } = useSubmit(links.openUrl);

  const webcalUrl = url.replace(/^https?:/, 'webcal:');
  const appleAction = { label: 'Add to Apple Calendar', onPress: () => openUrl(webcalUrl) };
  const googleAction = {
    label: 'Add to Google Calendar',
    onPress: () =>
      openUrl(`https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`),
  };
  const hasAppleCalendar = Platform.OS !== 'android';

  return (
    <>
      <OfflineBanner detail="Connect to use your link." />
      <ScreenBody
        refreshControl={refreshControl}
        footer={
          <BottomBar notice={<ErrorNotice error={error} />}>
            <Button {...(hasAppleCalendar ? appleAction : googleAction)} isDisabled={!isOnline} />
          </BottomBar>
        }
      >
        <CalendarArtwork />
        <Column gap={8}>
          <PageHeading title="Your link is ready">
            Anyone who has it can see your lessons, so keep it to yourself.
          </PageHeading>
          <FeedUrlRow url={url} />
          <DividedList>
            {hasAppleCalendar && <ListRow icon={CalendarPlus} {...googleAction} />}
            <ListRow
              icon={RotateCcw}
              label="Reset link"
              variant="action"
              onPress={() => setOpenSheet('reset')}
            />
            <ListRow
              icon={CalendarOff}
              label="Turn off link"
              variant="destructive"
              onPress={() => setOpenSheet('delete')}
            />
          </DividedList>
        </Column>
      </ScreenBody>
      {openSheet === 'reset' && (
        <ConfirmationSheet
          title="Reset your link?"
          message="The current link stops working at once. Add the new one to each calendar that you use."
          confirmLabel="Create a new link"
          dismissLabel="Keep this link"
          onConfirm={createFeed}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmationSheet
          title="Turn off your link?"
          message="Calendars that use it stop updating. Your bookings stay as they are."
          confirmLabel="Turn off"
          dismissLabel="Keep this link"
          onConfirm={deleteFeed}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  urlRow: { minHeight: 52, paddingLeft: 16, paddingRight: 4, borderRadius: RADII.medium },
  url: { flex: 1 },
});
