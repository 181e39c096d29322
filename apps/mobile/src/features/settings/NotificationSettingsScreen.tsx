import {
  NOTIFICATION_CATEGORIES,
  NOTIFICATION_CHANNELS,
  type NotificationCategory,
  type NotificationChannel,
  type NotificationSetting,
  type NotificationSettings,
} from '@eightcount/contracts/notifications';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useIsOnline } from '../../data/connectivity';
import {
  useNotificationPermission,
  useNotificationSettings,
  useRequestNotificationPermission,
  useUpdateNotificationSetting,
} from '../../data/notifications';
import { useUser } from '../../data/session';
import { usePorts } from '../../ports/Ports';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { DividedList } from '../../ui/DividedList';
import { SectionHeading } from '../../ui/Headings';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Switch } from '../../ui/Switch';
import { SecondaryText, Text } from '../../ui/Text';
import { FONTS } from '../../ui/theme/typography';

const CATEGORY_LABELS: Record<NotificationCategory, { title: string; detail: string }> = {
  bookings: { title: 'Bookings', detail: 'Requests, answers, new times and cancellations.' },
  reminders: { title: 'Reminders', detail: 'Before a deadline. Push also reminds you of lessons.' },
  messages: { title: 'Messages', detail: 'E-mail only if still unread after 15 minutes.' },
  reviews: { title: 'Reviews', detail: 'When a dancer reviews a lesson you taught.' },
};

const CHANNEL_ROWS: Record<NotificationChannel, { icon: LucideIcon; label: string }> = {
  push: { icon: Smartphone, label: 'Push' },
  email: { icon: Mail, label: 'E-mail' },
};

function PermissionNotice(): ReactNode {
  const { notifications } = usePorts();
  const permission = useNotificationPermission();
  const { mutate: requestPermission } = useRequestNotificationPermission();
  if (!permission || permission === 'granted') return null;

  const action =
    permission === 'denied'
      ? { label: 'Settings', onPress: () => void notifications.openSettings() }
      : { label: 'Turn on', onPress: () => requestPermission() };
  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title="Push is off on this phone"
      detail="You may miss a lesson reminder."
      action={action}
    />
  );
}

interface CategorySectionProps {
  category: NotificationCategory;
  settings: NotificationSettings;
  onChange: (setting: NotificationSetting) => void;
}

function CategorySection({ category, settings, onChange }: CategorySectionProps): ReactNode {
  const { title, detail } = CATEGORY_LABELS[category];
  const isOnline = useIsOnline();
  return (
    <Column gap={2}>
      <SectionHeading title={title} />
      <SecondaryText>{detail}</SecondaryText>
      <DividedList>
        {NOTIFICATION_CHANNELS.map((channel) => (
          <Row key={channel} gap={14} style={styles.row}>
            <Icon icon={CHANNEL_ROWS[channel].icon} />
            <Text style={styles.label}>{CHANNEL_ROWS[channel].label}</Text>
            <Switch
              label={`${title}: ${CHANNEL_ROWS[channel].label}`}
              value={settings[category][channel]}
              isDisabled={!isOnline}
              onChange={(isEnabled) => onChange({ category, channel, isEnabled })}
            />
          </Row>
        ))}
      </DividedList>
    </Column>
  );
}

function SettingsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {NOTIFICATION_CATEGORIES.map((category) => (
        <Column key={category}>
          <Column gap={10} style={styles.skeletonHeading}>
            <SkeletonBlock width="34%" height={20} />
            <SkeletonBlock width="80%" height={12} />
          </Column>
          {NOTIFICATION_CHANNELS.map((channel) => (
            <Row key={channel} justify="space-between" style={styles.row}>
              <SkeletonBlock width="26%" height={16} />
              <SkeletonBlock width={50} height={30} />
            </Row>
          ))}
        </Column>
      ))}
    </Skeleton>
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const query = useNotificationSettings();
  const refreshControl = useRefreshControl(query.refetch);
  const { mutate: updateSetting, error } = useUpdateNotificationSetting();
  const isInstructor = useUser().roles.includes('instructor');
  const categories = NOTIFICATION_CATEGORIES.filter((category) => isInstructor || category !== 'reviews');

  return (
    <Screen header={<AppBar title="Notifications" />}>
      <QueryView query={query} skeleton={<SettingsSkeleton />}>
        {(settings) => (
          <>
            <OfflineBanner detail="Connect to make changes." />
            <ScreenBody
              refreshControl={refreshControl}
              footer={
                error && (
                  <BottomBar>
                    <ErrorNotice error={error} />
                  </BottomBar>
                )
              }
            >
              <PermissionNotice />
              {categories.map((category) => (
                <CategorySection
                  key={category}
                  category={category}
                  settings={settings}
                  onChange={updateSetting}
                />
              ))}
            </ScreenBody>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52 },
  label: { flex: 1, fontFamily: FONTS.medium },
  skeletonHeading: { height: 51 },
});
