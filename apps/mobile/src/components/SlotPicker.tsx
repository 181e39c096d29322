import type { SlotList } from '@eightcount/contracts/slots';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../data/connectivity';
import { BottomBar } from '../ui/BottomBar';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { ScreenBody } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { QueryView } from './QueryView';
import { SlotCalendar, SlotCalendarSkeleton } from './SlotCalendar';
import { SlotSummary } from './SlotSummary';
import { useRefreshControl } from './useRefreshControl';

interface SlotPickerProps {
  query: UseQueryResult<SlotList>;
  /** Given when the instructor picks, so that each slot also shows the dancer's time. */
  dancerTimeZone?: string;
  emptyState: ReactNode;
  /** The notice of the `BottomBar`. */
  notice: ReactNode;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (startUtc: string) => void;
}

/** The body of a screen that picks one slot: a `SlotCalendar` with its states and its `BottomBar`. */
export function SlotPicker({
  query,
  dancerTimeZone,
  emptyState,
  notice,
  submitLabel,
  isSubmitting,
  onSubmit,
}: SlotPickerProps): ReactNode {
  const isOnline = useIsOnline();
  const isNarrowScreen = useIsNarrowScreen();
  const refreshControl = useRefreshControl(query.refetch);
  const [pickedStartUtc, setPickedStartUtc] = useState<string>();
  // A refetch may remove the picked slot.
  const startUtc = query.data?.items.find((slot) => slot.startUtc === pickedStartUtc)?.startUtc;
  const isEmpty = query.data?.items.length === 0;
  const summary = query.data && (
    <SlotSummary startUtc={startUtc} timeZone={query.data.timeZone} dancerTimeZone={dancerTimeZone} />
  );

  return (
    <>
      <Divider />
      <QueryView query={query} skeleton={<SlotCalendarSkeleton />}>
        {(slots) => (
          <ScreenBody refreshControl={refreshControl}>
            {isEmpty ? (
              emptyState
            ) : (
              <SlotCalendar
                slots={slots}
                dancerTimeZone={dancerTimeZone}
                selectedStartUtc={startUtc}
                onSelect={setPickedStartUtc}
              />
            )}
          </ScreenBody>
        )}
      </QueryView>
      {!isEmpty && (
        <BottomBar notice={notice} summary={!isNarrowScreen && summary}>
          {isNarrowScreen && summary && (
            <Row justify="space-between" isWrapping style={styles.summaryLine}>
              {summary}
            </Row>
          )}
          <Button
            label={submitLabel}
            isDisabled={!startUtc || !isOnline}
            isLoading={isSubmitting}
            onPress={() => startUtc && onSubmit(startUtc)}
          />
        </BottomBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summaryLine: { columnGap: 8 } });
