import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUnreadMessageCount } from '../data/conversations';
import { useActiveRole } from '../data/session';
import { BookingsScreen } from '../features/bookings/BookingsScreen';
import { BrowseScreen } from '../features/catalog/BrowseScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { MessagesScreen } from '../features/messages/MessagesScreen';
import { ProfileScreen } from '../features/settings/ProfileScreen';
import type { TabParams } from '../navigation/params';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const role = useActiveRole();
  const unreadMessageCount = useUnreadMessageCount();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {role === 'dancer' ? (
        <Tab.Screen name="Browse" component={BrowseScreen} />
      ) : (
        <Tab.Screen name="Dashboard" component={DashboardScreen} />
      )}
      <Tab.Screen name="Bookings" component={BookingsScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} options={{ tabBarBadge: unreadMessageCount }} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
