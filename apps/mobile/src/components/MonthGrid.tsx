import type { LocalDate } from '@eightcount/domain/localDates';
import { addMonths, getMonth, listMonthWeeks, type Month } from '@eightcount/domain/months';
import { formatWeekday } from '@eightcount/domain/timeLabels';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../data/locale';
import { formatMonthYear } from '../format/dates';
import { SectionHeading } from '../ui/Headings';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { DayCell, type DayState } from './DayCell';

interface MonthGridProps {
  month: Month;
  today: LocalDate;
  /** The user can page from the month of `today` to the month of `lastDate`. */
  lastDate: LocalDate;
  getDayState: (date: LocalDate) => DayState;
  onChangeMonth: (month: Month) => void;
  onSelectDate: (date: LocalDate) => void;
}

export function MonthGrid({
  month,
  today,
  lastDate,
  getDayState,
  onChangeMonth,
  onSelectDate,
}: MonthGridProps): ReactNode {
  const weeks = listMonthWeeks(month, useLocale().firstWeekday);
  return (
    <Column gap={2}>
      <SectionHeading title={formatMonthYear(month)}>
        <Row gap={6}>
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            isDisabled={month <= getMonth(today)}
            onPress={() => onChangeMonth(addMonths(month, -1))}
          />
          <IconButton
            icon={ChevronRight}
            label="Next month"
            isDisabled={month >= getMonth(lastDate)}
            onPress={() => onChangeMonth(addMonths(month, 1))}
          />
        </Row>
      </SectionHeading>
      <Row aria-hidden style={styles.weekdays}>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" color="textSecondary" align="center" style={styles.cell}>
            {formatWeekday(date).charAt(0)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]}>
          {week.map((date) =>
            getMonth(date) === month ? (
              <DayCell
                key={date}
                date={date}
                state={getDayState(date)}
                isToday={date === today}
                onSelect={onSelectDate}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ weekdays: { paddingVertical: 5 }, cell: { flex: 1 } });
