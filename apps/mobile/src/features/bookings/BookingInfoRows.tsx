import type { Booking } from '@eightcount/contracts/bookings';
import { formatMoney } from '@eightcount/domain/money';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ReportSheet } from '../../components/ReportSheet';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { DividedList } from '../../ui/DividedList';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { formatPaymentLine } from './bookingLabels';

function formatEarnings({ priceMinor, feeMinor, currency }: Booking): string {
  return `${formatMoney(priceMinor - feeMinor, currency)} after the fee`;
}

/** The payment line, the instructor's earnings, and the links to the class and to a report. */
export function BookingInfoRows({ booking }: { booking: Booking }): ReactNode {
  const navigation = useStackNavigation();
  const { role } = useParticipants(booking);
  const [isReportSheetOpen, setIsReportSheetOpen] = useState(false);
  const hasEarnings = booking.paymentStatus === 'authorized' || booking.paymentStatus === 'captured';
  return (
    <View>
      <Divider />
      <DividedList>
        <ListRow icon={CreditCard} label="Payment" value={formatPaymentLine(booking)} />
        {role === 'instructor' && hasEarnings && (
          <ListRow icon={Wallet} label="You earn" value={formatEarnings(booking)} />
        )}
        {role === 'dancer' && booking.isClassListed && (
          <ListRow
            icon={Layers}
            label="View class"
            onPress={() => navigation.navigate('Class', { classId: booking.classId })}
          />
        )}
        <ListRow icon={Flag} label="Report a problem" onPress={() => setIsReportSheetOpen(true)} />
      </DividedList>
      {isReportSheetOpen && (
        <ReportSheet
          subject={{ type: 'booking', id: booking.id }}
          onClose={() => setIsReportSheetOpen(false)}
        />
      )}
    </View>
  );
}
