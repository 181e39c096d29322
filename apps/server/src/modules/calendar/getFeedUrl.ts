import type { Settings } from '../../dependencies.ts';

export function getFeedUrl({ publicUrl }: Settings, token: string): string {
  return `${publicUrl}/calendars/${token}.ics`;
}
