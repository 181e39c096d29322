import { getFirstName, getInitials } from '@eightcount/domain/names';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Layers from 'lucide-react-native/icons/layers';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SetupChecklist } from '../../components/SetupChecklist';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useRefetchBookings } from '../../data/bookings';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { useUser } from '../../data/session';
import { formatDayPeriod } from '../../format/dayPeriods';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { LargeHeader } from '../../ui/Headings';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenBody } from '../../ui/Screen';
import { EqualColumns } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { EarningsSection } from './EarningsSection';
import { RequestsSection } from './RequestsSection';
import { TodaySection } from './TodaySection';

function DashboardHeader(): ReactNode {
  const navigation = useStackNavigation();
  const user = useUser();
  const { minuteOfDay } = toLocalDateTime(useNow(), useLocale().timeZone);
  const greeting = useIsNarrowScreen() ? 'Hi' : formatDayPeriod(minuteOfDay);
  return (
    <LargeHeader title={`${greeting}, ${getFirstName(user.displayName)}`}>
      <Touchable
        aria-label={`${getInitials(user.displayName)}, your profile`}
        hitSlop={2}
        onPress={() => navigation.navigate('Tabs', { screen: 'Profile' })}
      >
        <Avatar user={user} size={40} />
      </Touchable>
    </LargeHeader>
  );
}

export function DashboardScreen(): ReactNode {
  const navigation = useStackNavigation();
  const instructorId = useUser().id;
  const refreshControl = useRefreshControl(useRefetchBookings());
  return (
    <Screen header={<DashboardHeader />}>
      <OfflineBanner />
      <ScreenBody gap={24} refreshControl={refreshControl}>
        <EqualColumns>
          <Button
            label="My classes"
            icon={Layers}
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate('MyClasses')}
          />
          <Button
            label="Availability"
            icon={CalendarRange}
            variant="tonal"
            isCompact
            onPress={() => navigation.navigate('Availability')}
          />
        </EqualColumns>
        <SetupChecklist />
        <RequestsSection />
        <TodaySection />
        <EarningsSection />
        <View>
          <Divider />
          <ListRow
            icon={Wallet}
            label="Earnings and payouts"
            onPress={() => navigation.navigate('Earnings')}
          />
          <Divider />
          <ListRow
            icon={Star}
            label="Your reviews"
            onPress={() => navigation.navigate('Reviews', { instructorId })}
          />
        </View>
      </ScreenBody>
    </Screen>
  );
}
