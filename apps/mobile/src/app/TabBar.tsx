import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../navigation/params';
import { CountBadge } from '../ui/CountBadge';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RADII } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';
import { Touchable } from '../ui/Touchable';

const ICON_BY_TAB: Record<keyof TabParams, LucideIcon> = {
  Browse: Search,
  Dashboard: LayoutDashboard,
  Bookings: CalendarDays,
  Messages: MessageCircle,
  Profile: CircleUserRound,
};

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, borderColor: colors.border, backgroundColor: colors.background },
      ]}
    >
      {state.routes.map(({ key, name, params }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        const badgeCount = Number(descriptors[key]?.options.tabBarBadge ?? 0);

        function handlePress(): void {
          // `useScrollToTop` listens to this event.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name, params);
        }

        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            aria-label={badgeCount > 0 ? `${name}, ${badgeCount} unread` : name}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon icon={ICON_BY_TAB[name as keyof TabParams]} size={24} color={color} />
            <Text
              variant={isSelected ? 'captionStrong' : 'caption'}
              color={color}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}
            >
              {name}
            </Text>
            {badgeCount > 0 && (
              <View style={[styles.badge, { backgroundColor: colors.background }]}>
                <CountBadge count={badgeCount} size={18} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, borderTopWidth: 1 },
  tab: { flex: 1, height: 54, paddingTop: 8, gap: 3, alignItems: 'center' },
  badge: { position: 'absolute', top: 1, left: '50%', padding: 2, borderRadius: RADII.full },
});
