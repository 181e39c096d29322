import { MONDAY_RULE } from '../../apps/server/test/support/teachingFactories.ts';
import { openTab, pressButton } from './actions.ts';

export const MONDAY_RULES = [MONDAY_RULE];

export async function openClassCalendar(page, classTitle = /Salsa On2 from step one/) {
  await page.getByRole('button', { name: classTitle }).click();
  await pressButton(page, 'Pick a time');
}

/** Picks a slot of the open calendar. */
export async function pickSlot(page, date, time) {
  await page.getByRole('radio', { name: date }).click();
  await page.getByRole('radio', { name: time }).click();
}

export async function openBookingList(page, viewName) {
  await openTab(page, 'Bookings');
  await openTab(page, viewName);
}

/** Opens the first booking under `viewName` whose row matches `rowText`. */
export async function openBooking(page, viewName, rowText = /Salsa On2 from step one/) {
  await openBookingList(page, viewName);
  await page.getByRole('button', { name: rowText }).first().click();
  await page.getByRole('list', { name: 'Timeline' }).waitFor();
}

export function findOpenTimes(page) {
  return page.getByRole('radiogroup', { name: 'Open times' }).getByRole('radio');
}
