import { screen } from '@testing-library/react-native';
import { pressButton, pressControl } from './actions';

export async function openBookingList(viewName) {
  await pressControl('tab', /^Bookings/);
  await pressControl('tab', new RegExp(`^${viewName}`));
}

/** Opens the only booking under `viewName`, and waits for its timeline. */
export async function openBooking(viewName) {
  await openBookingList(viewName);
  await pressButton(/Salsa On2 from step one/);
  await screen.findByLabelText('Timeline');
}
