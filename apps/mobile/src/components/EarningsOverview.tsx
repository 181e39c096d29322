import type { Earnings } from '@eightcount/contracts/earnings';
import type { CurrencyCode } from '@eightcount/domain/currencies';
import { formatMoney } from '@eightcount/domain/money';
import { formatMonth } from '@eightcount/domain/timeLabels';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column } from '../ui/Stack';
import { SecondaryText, Strong, Text } from '../ui/Text';
import { SCREEN_PADDING } from '../ui/theme/metrics';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { EarningsChart } from './EarningsChart';

interface EarningsOverviewProps {
  earnings: Earnings;
  currency: CurrencyCode;
}

const CHART_MONTH_COUNT = 5;
const CHART_WIDTH = 154;

/** One month's earnings and the totals, beside the chart that selects the month. */
export function EarningsOverview({ earnings, currency }: EarningsOverviewProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const months = earnings.months.slice(-CHART_MONTH_COUNT);
  const currentIndex = months.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(currentIndex);
  const selectedMonth = months[selectedIndex];
  if (!selectedMonth) return null;

  const monthLabel = `${formatMonth(selectedMonth.month)}${selectedIndex === currentIndex ? ' so far' : ''}`;
  const monthTotal = formatMoney(selectedMonth.earningsMinor, currency);
  return (
    <View style={isNarrowScreen ? styles.stacked : styles.sideBySide}>
      <Column flex={isNarrowScreen ? undefined : 1}>
        <SecondaryText>{monthLabel}</SecondaryText>
        <Text variant="headline" numberOfLines={1} adjustsFontSizeToFit>
          {monthTotal}
        </Text>
        <SecondaryText>
          <Strong>{formatMoney(earnings.pendingMinor, currency)}</Strong> upcoming
        </SecondaryText>
        <SecondaryText>
          <Strong>{formatMoney(earnings.availableMinor + earnings.paidMinor, currency)}</Strong> all time
        </SecondaryText>
      </Column>
      <EarningsChart
        months={months}
        width={isNarrowScreen ? contentWidth : CHART_WIDTH}
        selectedIndex={selectedIndex}
        valueText={`${monthLabel}, ${monthTotal}`}
        onSelect={setSelectedIndex}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: 16 },
  sideBySide: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
});
