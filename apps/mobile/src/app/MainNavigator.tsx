import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AvailabilityScreen } from '../features/availability/AvailabilityScreen';
import { BookingScreen } from '../features/bookings/BookingScreen';
import { RescheduleScreen } from '../features/bookings/RescheduleScreen';
import { ClassScreen } from '../features/catalog/ClassScreen';
import { InstructorScreen } from '../features/catalog/InstructorScreen';
import { SavedClassesScreen } from '../features/catalog/SavedClassesScreen';
import { CheckoutScreen } from '../features/checkout/CheckoutScreen';
import { ClassCalendarScreen } from '../features/checkout/ClassCalendarScreen';
import { ClassEditorScreen } from '../features/class-editor/ClassEditorScreen';
import { InstructorProfileScreen } from '../features/class-editor/InstructorProfileScreen';
import { MyClassesScreen } from '../features/class-editor/MyClassesScreen';
import { ConversationScreen } from '../features/messages/ConversationScreen';
import { EarningsScreen } from '../features/payouts/EarningsScreen';
import { PayoutSetupScreen } from '../features/payouts/PayoutSetupScreen';
import { ReviewsScreen } from '../features/reviews/ReviewsScreen';
import { WriteReviewScreen } from '../features/reviews/WriteReviewScreen';
import { CalendarFeedScreen } from '../features/settings/CalendarFeedScreen';
import { ChangePasswordScreen } from '../features/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../features/settings/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../features/settings/PrivacyScreen';
import { LessonScreen } from '../features/video/LessonScreen';
import type { StackParams } from '../navigation/params';
import { DARK_COLORS } from '../ui/theme/colors';
import { NotificationSync } from './NotificationSync';
import { RealtimeProvider } from './RealtimeProvider';
import { TabNavigator } from './TabNavigator';
import { TimeZoneSync } from './TimeZoneSync';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<StackParams>();

export function MainNavigator(): ReactNode {
  return (
    <RealtimeProvider>
      <TimeZoneSync />
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Class" component={ClassScreen} />
        <Stack.Screen name="Instructor" component={InstructorScreen} />
        <Stack.Screen name="SavedClasses" component={SavedClassesScreen} />
        <Stack.Screen name="ClassCalendar" component={ClassCalendarScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="Booking" component={BookingScreen} />
        <Stack.Screen name="Reschedule" component={RescheduleScreen} />
        <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
        <Stack.Screen name="Reviews" component={ReviewsScreen} />
        <Stack.Screen name="Conversation" component={ConversationScreen} />
        <Stack.Screen name="Earnings" component={EarningsScreen} />
        <Stack.Screen name="PayoutSetup" component={PayoutSetupScreen} />
        <Stack.Screen name="MyClasses" component={MyClassesScreen} />
        <Stack.Screen name="ClassEditor" component={ClassEditorScreen} />
        <Stack.Screen name="InstructorProfile" component={InstructorProfileScreen} />
        <Stack.Screen name="Availability" component={AvailabilityScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="CalendarFeed" component={CalendarFeedScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen
          name="Lesson"
          component={LessonScreen}
          options={{
            orientation: 'all',
            statusBarStyle: 'light',
            gestureEnabled: false,
            animation: 'fade',
            contentStyle: { backgroundColor: DARK_COLORS.background },
          }}
        />
      </Stack.Navigator>
      <NotificationSync />
    </RealtimeProvider>
  );
}
