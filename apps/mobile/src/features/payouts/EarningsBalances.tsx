import type { Earnings } from '@eightcount/contracts/earnings';
import type { CurrencyCode } from '@eightcount/domain/currencies';
import { formatMoney } from '@eightcount/domain/money';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card } from '../../ui/Card';
import { DividedList } from '../../ui/DividedList';
import { ListRow } from '../../ui/ListRow';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';

interface EarningsBalancesProps {
  earnings: Earnings;
  currency: CurrencyCode;
}

const BALANCES = [
  { field: 'pendingMinor', label: 'Pending', detail: 'From your upcoming lessons' },
  { field: 'availableMinor', label: 'Available', detail: 'Earned, and due in your next payout' },
  { field: 'paidMinor', label: 'Paid', detail: 'Sent to your payout account' },
] as const;

export function EarningsBalances({ earnings, currency }: EarningsBalancesProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Card style={styles.card}>
      <DividedList>
        {BALANCES.map(({ field, label, detail }) => (
          <Column key={field} accessible role="group" style={styles.balance}>
            <Row justify="space-between" isWrapping>
              <Text variant="bodyStrong">{label}</Text>
              <Text variant="title">{formatMoney(earnings[field], currency)}</Text>
            </Row>
            <SecondaryText>{detail}</SecondaryText>
          </Column>
        ))}
        <ListRow icon={Landmark} label="Payout account" onPress={() => navigation.navigate('PayoutSetup')} />
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 }, balance: { paddingVertical: 12 } });
