import { formatPrice } from '@eightcount/domain/money';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryView } from '../../components/QueryView';
import { SlotCalendar, SlotCalendarSkeleton } from '../../components/SlotCalendar';
import { SlotSummary } from '../../components/SlotSummary';
import { useClassListing } from '../../data/catalog';
import { useIsOnline } from '../../data/connectivity';
import { useClassSlots } from '../../data/slots';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { Screen, ScreenBody } from '../../ui/Screen';

export function ClassCalendarScreen({ navigation, route }: ScreenProps<'ClassCalendar'>): ReactNode {
  const { classId } = route.params;
  const listing = useClassListing(classId).data;
  const slotsQuery = useClassSlots(classId);
  const isOnline = useIsOnline();
  const [pickedStartUtc, setPickedStartUtc] = useState<string>();
  // A refetch may remove the picked slot.
  const startUtc = slotsQuery.data?.items.find((slot) => slot.startUtc === pickedStartUtc)?.startUtc;

  return (
    <Screen header={<AppBar title={listing?.title} />}>
      <Divider />
      <QueryView query={slotsQuery} skeleton={<SlotCalendarSkeleton />}>
        {(slots) =>
          slots.items.length === 0 ? (
            <ScreenBody>
              <EmptyState
                artwork={<IconArtwork icon={CalendarOff} />}
                title="No open times right now"
                message="Check back soon, or ask the instructor for a time."
              />
            </ScreenBody>
          ) : (
            <ScreenBody
              footer={
                <BottomBar
                  notice={<OfflineNotice action="request this time" />}
                  summary={<SlotSummary startUtc={startUtc} timeZone={slots.timeZone} />}
                >
                  <Button
                    label={
                      listing ? `Request · ${formatPrice(listing.priceMinor, listing.currency)}` : 'Request'
                    }
                    isDisabled={!startUtc || !isOnline}
                    onPress={() => startUtc && navigation.navigate('Checkout', { classId, startUtc })}
                  />
                </BottomBar>
              }
            >
              <SlotCalendar slots={slots} selectedStartUtc={startUtc} onSelect={setPickedStartUtc} />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
