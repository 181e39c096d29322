import { formatCity } from '@eightcount/domain/timeLabels';
import Bell from 'lucide-react-native/icons/bell';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocale } from '../../data/locale';
import { useNotificationPermission } from '../../data/notifications';
import { useSavedClassIds } from '../../data/savedClasses';
import { useActiveRole } from '../../data/session';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { DividedList } from '../../ui/DividedList';
import { LargeHeader, SectionHeading } from '../../ui/Headings';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { AppearanceRow } from './AppearanceRow';
import { HelpSection } from './HelpSection';
import { ProfileHeader } from './ProfileHeader';
import { RoleSwitch } from './RoleSwitch';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactNode {
  const navigation = useStackNavigation();
  const isDancer = useActiveRole() === 'dancer';
  const { timeZone } = useLocale();
  const notificationPermission = useNotificationPermission();
  const savedClassCount = useSavedClassIds().data?.length;

  return (
    <Screen header={<LargeHeader title="Profile" />}>
      <ScreenBody>
        <ProfileHeader />
        <RoleSwitch />
        <DividedList>
          {isDancer && (
            <ListRow
              icon={Heart}
              label="Saved classes"
              value={savedClassCount?.toString()}
              onPress={() => navigation.navigate('SavedClasses')}
            />
          )}
          {!isDancer && (
            <ListRow
              icon={IdCard}
              label="Instructor profile"
              onPress={() => navigation.navigate('InstructorProfile')}
            />
          )}
          {!isDancer && (
            <ListRow
              icon={Landmark}
              label="Payout account"
              onPress={() => navigation.navigate('PayoutSetup')}
            />
          )}
          <ListRow icon={Globe} label="Time zone" value={formatCity(timeZone)} />
          <ListRow
            icon={Bell}
            label="Notifications"
            value={notificationPermission === 'granted' ? 'On' : 'Off'}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon={CalendarSync}
            label="Calendar feed"
            onPress={() => navigation.navigate('CalendarFeed')}
          />
          <AppearanceRow />
        </DividedList>
        <Column gap={4}>
          <SectionHeading title="Account" />
          <DividedList>
            <ListRow
              icon={Shield}
              label="Privacy and blocked people"
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon={KeyRound}
              label="Change password"
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <SignOutRow />
            <ListRow
              icon={Trash}
              label="Delete account"
              variant="destructive"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </DividedList>
        </Column>
        <HelpSection />
      </ScreenBody>
    </Screen>
  );
}
