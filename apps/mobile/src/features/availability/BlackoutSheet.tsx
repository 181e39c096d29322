import { blackoutInputSchema } from '@eightcount/contracts/availability';
import { getLastDate, WHOLE_DAY, type BlackoutRange, type DateRange } from '@eightcount/domain/blackouts';
import { MAX_BLACKOUT_DAY_COUNT } from '@eightcount/domain/classLimits';
import { addDays, countDates, type LocalDate } from '@eightcount/domain/localDates';
import { getMonth } from '@eightcount/domain/months';
import type { LocalTimeRange } from '@eightcount/domain/slots';
import { formatCity } from '@eightcount/domain/timeLabels';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactNode } from 'react';
import type { DayState } from '../../components/DayCell';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MonthGrid } from '../../components/MonthGrid';
import { useToday } from '../../data/clock';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { InfoRow } from '../../ui/InfoRow';
import { SwitchRow } from '../../ui/Switch';
import { SecondaryText } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';
import { formatDateRange } from './availabilityLabels';
import { TimeRangePicker } from './TimeRangePicker';

interface BlackoutSheetProps {
  timeZone: string;
  onSave: (range: BlackoutRange) => Promise<void>;
  onClose: () => void;
}

const INITIAL_TIMES: LocalTimeRange = { startLocal: '12:00', endLocal: '14:00' };

/** A date after a single selected date ends a range. Any other date starts a new selection. */
function selectDate(selection: DateRange | undefined, date: LocalDate): DateRange {
  return selection?.dayCount === 1 && date > selection.date
    ? { ...selection, dayCount: countDates(selection.date, date) }
    : { date, dayCount: 1 };
}

function getSelectionState(selection: DateRange | undefined, date: LocalDate): DayState {
  if (!selection || date < selection.date || date > getLastDate(selection)) return 'plain';
  return date === selection.date || date === getLastDate(selection) ? 'selected' : 'highlighted';
}

/** Picks the dates of a blackout and then, unless it lasts all day, its times. */
export function BlackoutSheet({ timeZone, onSave, onClose }: BlackoutSheetProps): ReactNode {
  const today = useToday(timeZone);
  const lastDate = addDays(today, MAX_BLACKOUT_DAY_COUNT - 1);
  const [month, setMonth] = useState(getMonth(today));
  const [dates, setDates] = useState<DateRange>();
  const [isWholeDay, setIsWholeDay] = useState(true);
  const [times, setTimes] = useState<LocalTimeRange>();
  const { submit, isPending, error } = useSubmit(onSave);
  const timesError = times && blackoutInputSchema.safeParse(times).error?.issues[0]?.message;

  const button =
    isWholeDay || times ? (
      <Button
        label={dates ? `Block ${formatDateRange(dates)}` : 'Pick a date'}
        isDisabled={!dates || timesError !== undefined}
        isLoading={isPending}
        onPress={() => dates && submit({ ...dates, ...(times ?? WHOLE_DAY) })}
      />
    ) : (
      <Button
        label={dates ? 'Choose hours' : 'Pick a date'}
        isDisabled={!dates}
        onPress={() => setTimes(INITIAL_TIMES)}
      />
    );

  return (
    <BottomSheet
      title="Block time off"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          {button}
        </>
      }
    >
      {dates && times ? (
        <>
          <InfoRow
            icon={CalendarOff}
            title={formatDateRange(dates)}
            detail={`${formatCity(timeZone)} time`}
            action={{ label: 'Change dates', onPress: () => setTimes(undefined) }}
          />
          <TimeRangePicker
            range={times}
            helper="The rest of the day stays open."
            error={timesError}
            onChange={setTimes}
          />
        </>
      ) : (
        <>
          <SecondaryText>Tap a date, then a later one to block a range.</SecondaryText>
          <MonthGrid
            month={month}
            today={today}
            lastDate={lastDate}
            getDayState={(date) =>
              date < today || date > lastDate ? 'disabled' : getSelectionState(dates, date)
            }
            onChangeMonth={setMonth}
            onSelectDate={(date) => setDates(selectDate(dates, date))}
          />
          <SwitchRow
            label="All day"
            detail="Turn off to block only some hours"
            value={isWholeDay}
            onChange={setIsWholeDay}
          />
        </>
      )}
    </BottomSheet>
  );
}
