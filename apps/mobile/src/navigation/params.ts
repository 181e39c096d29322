import type { BookingView } from '@eightcount/contracts/bookings';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Browse: undefined;
  Dashboard: undefined;
  Bookings: { view: BookingView } | undefined;
  Messages: undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  RequestCode: { purpose: 'signIn' | 'resetPassword'; email: string };
  Code: { purpose: 'signUp' | 'signIn' };
  ResetPassword: undefined;
  RoleAndName: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  Class: { classId: string };
  Instructor: { instructorId: string };
  SavedClasses: undefined;
  ClassCalendar: { classId: string };
  Checkout: { classId: string; startUtc: string };

  Booking: { bookingId: string };
  Reschedule: { bookingId: string };
  WriteReview: { bookingId: string };
  Reviews: { instructorId: string; classId?: string };
  Lesson: { bookingId: string };
  Conversation: { conversationId: string } | { dancerId: string; instructorId: string };

  Earnings: undefined;
  MyClasses: undefined;
  ClassEditor: { classId: string } | undefined;
  /** With `nextScreen`, saving the profile continues there. */
  InstructorProfile: { nextScreen: 'ClassEditor' } | undefined;
  Availability: { classId: string } | undefined;
  PayoutSetup: undefined;

  EditProfile: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  CalendarFeed: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
