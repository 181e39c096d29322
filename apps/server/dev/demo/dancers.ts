import type { DemoUser } from './accounts.ts';
import { DEMO_DANCER_EMAIL } from './credentials.ts';

export const DEMO_DANCER_NAME = 'Hanna Weber';

export const DEMO_DANCERS: DemoUser[] = [
  {
    email: DEMO_DANCER_EMAIL,
    displayName: DEMO_DANCER_NAME,
    timeZone: 'Europe/Berlin',
    avatarName: 'avatar-09',
  },
  { email: 'tom@eightcount.test', displayName: 'Tom Ellis', timeZone: 'Europe/London' },
  { email: 'ines@eightcount.test', displayName: 'Inês Duarte', timeZone: 'Europe/Lisbon' },
  { email: 'maya@eightcount.test', displayName: 'Maya Chen', timeZone: 'America/Los_Angeles' },
  { email: 'daniel@eightcount.test', displayName: 'Daniel Osei', timeZone: 'America/Toronto' },
  { email: 'sofia@eightcount.test', displayName: 'Sofia Lindqvist', timeZone: 'Europe/Stockholm' },
  { email: 'arjun@eightcount.test', displayName: 'Arjun Mehta', timeZone: 'America/Chicago' },
  { email: 'noor@eightcount.test', displayName: 'Noor van Dijk', timeZone: 'Europe/Amsterdam' },
];
