import { DAY_MS, HOUR_MS, MINUTE_MS } from '@eightcount/domain/durations';
import type { Role } from '@eightcount/domain/roles';
import { DEMO_DANCER_EMAIL, DEMO_INSTRUCTOR_EMAIL } from './credentials.ts';

export interface DemoConversation {
  emails: Record<Role, string>;
  /** The time since the last message. */
  ageMs: number;
  /** Leaves the last message unread. */
  isUnread?: boolean;
  /** `hasBookingCard` attaches the members' latest booking. */
  messages: { sender: Role; text: string; hasBookingCard?: boolean }[];
}

export const DEMO_CONVERSATIONS: DemoConversation[] = [
  {
    emails: { dancer: DEMO_DANCER_EMAIL, instructor: DEMO_INSTRUCTOR_EMAIL },
    ageMs: 14 * MINUTE_MS,
    isUnread: true,
    messages: [
      { sender: 'dancer', text: 'Hi Lucía! I’m new to turns. Do I need dance shoes?' },
      { sender: 'instructor', text: 'Socks are perfect. See you there!', hasBookingCard: true },
    ],
  },
  {
    emails: { dancer: DEMO_DANCER_EMAIL, instructor: 'mateo@eightcount.test' },
    ageMs: 108 * MINUTE_MS,
    isUnread: true,
    messages: [
      { sender: 'dancer', text: 'Can I learn the walk without a partner?' },
      { sender: 'instructor', text: 'The walk is best learned alone. Bring a wall for the ochos.' },
      { sender: 'dancer', text: 'I have four of those. Booked!' },
      { sender: 'instructor', text: 'Could we move it a little later?', hasBookingCard: true },
    ],
  },
  {
    emails: { dancer: DEMO_DANCER_EMAIL, instructor: 'marcus@eightcount.test' },
    ageMs: 20 * HOUR_MS,
    messages: [
      { sender: 'dancer', text: 'What should I listen to before our lesson?' },
      { sender: 'instructor', text: 'Anything around 95 BPM. Nod along until your knees join in.' },
      { sender: 'dancer', text: 'That playlist is so good, thank you' },
    ],
  },
  {
    emails: { dancer: DEMO_DANCER_EMAIL, instructor: 'yuna@eightcount.test' },
    ageMs: 26 * HOUR_MS,
    messages: [{ sender: 'dancer', text: 'Will a chair work as a barre?' }],
  },
  {
    emails: { dancer: DEMO_DANCER_EMAIL, instructor: 'amara@eightcount.test' },
    ageMs: 3 * DAY_MS,
    messages: [
      { sender: 'dancer', text: 'Sorry I had to cancel. What can I practise until next time?' },
      { sender: 'instructor', text: 'The bounce. Keep those knees soft!' },
    ],
  },
  {
    emails: { dancer: DEMO_DANCER_EMAIL, instructor: 'leo@eightcount.test' },
    ageMs: 8 * DAY_MS,
    messages: [
      { sender: 'dancer', text: 'Hi Leo, do I need a special floor for your classes?' },
      { sender: 'instructor', text: 'Any hard floor will do to begin with.' },
    ],
  },
  {
    emails: { dancer: 'tom@eightcount.test', instructor: DEMO_INSTRUCTOR_EMAIL },
    ageMs: 3 * HOUR_MS,
    isUnread: true,
    messages: [{ sender: 'dancer', text: 'Does this time still work for you?', hasBookingCard: true }],
  },
  {
    emails: { dancer: 'maya@eightcount.test', instructor: DEMO_INSTRUCTOR_EMAIL },
    ageMs: 2 * DAY_MS,
    messages: [
      { sender: 'dancer', text: 'I danced three whole songs at a social last night!' },
      { sender: 'instructor', text: '¡Eso! Tell me all about it next lesson.' },
    ],
  },
];
