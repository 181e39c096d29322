// An `open` function navigates in the running app, as a user would.
import { act, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './actions';

/** Matches the start of the tab's name, which a badge may extend. */
export function openTab(tabName) {
  return pressControl('tab', new RegExp(`^${tabName}`));
}

export async function openProfileRow(rowLabel) {
  await openTab('Profile');
  await pressButton(new RegExp(`^${rowLabel}`));
}

/** Follows a link to `path` once the app has started. */
export async function openLink(device, path) {
  await screen.findByRole('tab', { name: 'Profile', includeHiddenElements: true });
  await act(() => device.links.receiveUrl(`eightcount:/${path}`));
}

export async function openBookingList(viewName) {
  await openTab('Bookings');
  await openTab(viewName);
}

/** Opens the only booking under `viewName`, and waits for its timeline. */
export async function openBooking(viewName) {
  await openBookingList(viewName);
  await pressButton(/Salsa On2 from step one/);
  await screen.findByLabelText('Timeline');
}

/** Opens the video lesson of the only upcoming booking. */
export async function openLesson() {
  await openBooking('Upcoming');
  await pressButton('Join lesson');
}

export async function openThread(memberName = 'Lucía Reyes') {
  await openTab('Messages');
  await pressButton(new RegExp(memberName));
  await screen.findByRole('heading', { name: memberName });
}
