import type { Slot, SlotList } from '@eightcount/contracts/slots';
import type { LocalDate } from '@eightcount/domain/localDates';
import { getMonth, type Month } from '@eightcount/domain/months';
import { formatLongDate } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { useMemo, useState, type ReactNode } from 'react';
import { useToday } from '../data/clock';
import { formatCount } from '../format/counts';
import { Divider } from '../ui/Divider';
import { SectionHeading } from '../ui/Headings';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { SecondaryText } from '../ui/Text';
import { RADII } from '../ui/theme/metrics';
import type { DayState } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { SlotGrid } from './SlotGrid';
import { ZoneNotice } from './ZoneNotice';

interface SlotCalendarProps {
  slots: SlotList;
  dancerTimeZone?: string;
  selectedStartUtc: string | undefined;
  onSelect: (startUtc: string | undefined) => void;
}

function groupSlotsByDate({ items, timeZone }: SlotList): Map<LocalDate, Slot[]> {
  const slotsByDate = new Map<LocalDate, Slot[]>();
  for (const slot of items) {
    const { date } = toLocalDateTime(new Date(slot.startUtc), timeZone);
    slotsByDate.set(date, [...(slotsByDate.get(date) ?? []), slot]);
  }
  return slotsByDate;
}

/** A month of the teaching zone's dates, above the open slots of the selected date in both zones. */
export function SlotCalendar({
  slots,
  dancerTimeZone,
  selectedStartUtc,
  onSelect,
}: SlotCalendarProps): ReactNode {
  const { timeZone } = slots;
  const today = useToday(timeZone);
  const slotsByDate = useMemo(() => groupSlotsByDate(slots), [slots]);
  const openDates = [...slotsByDate.keys()];
  const [selectedDate, setSelectedDate] = useState(openDates[0] ?? today);
  const daySlots = slotsByDate.get(selectedDate) ?? [];

  function selectDate(date: LocalDate): void {
    setSelectedDate(date);
    onSelect(undefined);
  }

  function selectMonth(month: Month): void {
    selectDate(openDates.find((date) => getMonth(date) === month) ?? `${month}-01`);
  }

  function getDayState(date: LocalDate): DayState {
    if (!slotsByDate.has(date)) return 'disabled';
    return date === selectedDate ? 'selected' : 'highlighted';
  }

  return (
    <Column gap={14}>
      <MonthGrid
        month={getMonth(selectedDate)}
        today={today}
        lastDate={openDates.at(-1) ?? today}
        getDayState={getDayState}
        onChangeMonth={selectMonth}
        onSelectDate={selectDate}
      />
      <Divider />
      <SectionHeading title={formatLongDate(selectedDate)}>
        <SecondaryText>
          {daySlots.length > 0 ? formatCount(daySlots.length, 'open time') : 'No open times'}
        </SecondaryText>
      </SectionHeading>
      <ZoneNotice
        instants={daySlots.map((slot) => new Date(slot.startUtc))}
        timeZone={dancerTimeZone ?? timeZone}
      />
      <SlotGrid
        slots={{ timeZone, items: daySlots }}
        dancerTimeZone={dancerTimeZone}
        selectedStartUtc={selectedStartUtc}
        onSelect={onSelect}
      />
    </Column>
  );
}

export function SlotCalendarSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width={150} height={26} />
      <SkeletonBlock height={260} borderRadius={RADII.large} />
      <SkeletonBlock width={200} height={26} />
      <SkeletonBlock height={64} borderRadius={RADII.medium} />
    </Skeleton>
  );
}
