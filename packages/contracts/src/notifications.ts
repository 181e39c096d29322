import { z } from 'zod';
import type { RouteTable } from './route.ts';

export const NOTIFICATION_CATEGORIES = ['bookings', 'reminders', 'messages', 'reviews'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

export const NOTIFICATION_CHANNELS = ['push', 'email'] as const;
export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

const categorySchema = z.enum(NOTIFICATION_CATEGORIES);
const channelSchema = z.enum(NOTIFICATION_CHANNELS);

/** Whether each category is sent through each channel. */
const notificationSettingsSchema = z.record(categorySchema, z.record(channelSchema, z.boolean()));
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const notificationSettingSchema = z.object({
  category: categorySchema,
  channel: channelSchema,
  isEnabled: z.boolean(),
});
export type NotificationSetting = z.infer<typeof notificationSettingSchema>;

const deviceRegistrationSchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
  platform: z.enum(['ios', 'android']),
  /** The clock format of the times in pushes and e-mails. */
  uses24HourClock: z.boolean().default(true),
});
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

export const notificationRoutes = {
  saveDeviceToken: {
    method: 'PUT',
    path: '/v1/me/device-token',
    summary: 'Register the push token of the calling session’s device',
    body: deviceRegistrationSchema,
  },
  getNotificationSettings: {
    method: 'GET',
    path: '/v1/me/notification-settings',
    summary: 'Get the signed-in user’s notification settings',
    response: notificationSettingsSchema,
  },
  updateNotificationSetting: {
    method: 'PATCH',
    path: '/v1/me/notification-settings',
    summary: 'Enable or disable one channel of one notification category',
    body: notificationSettingSchema,
    response: notificationSettingsSchema,
  },
} satisfies RouteTable;
