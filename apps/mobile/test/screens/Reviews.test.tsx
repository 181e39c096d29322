import { screen, waitFor } from '@testing-library/react-native';
import { createBookableClass } from '../../../server/test/support/bookingFactories';
import {
  createCompletedBooking,
  createReviewedBooking,
} from '../../../server/test/support/lifecycleFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { openBooking } from '../support/navigation';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderReviewForm() {
  const device = await renderApp(server, (await createCompletedBooking(server)).dancer);
  await openBooking('Past');
  await pressButton('Leave a review');
  return device;
}

async function fillReview() {
  await pressControl('radio', '4 stars, Really good');
  await fillField('Tell other dancers', 'It finally clicked.');
}

describe('Write review', () => {
  test('requires a rating', async () => {
    await renderReviewForm();

    await pressButton('Post review');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a rating');
  });

  test('shows the posted review on the booking', async () => {
    await renderReviewForm();
    await fillReview();

    await pressButton('Post review');

    expect(await screen.findByLabelText('4 out of 5 stars')).toBeOnTheScreen();
  });

  test('shows that posting is in progress', async () => {
    const device = await renderReviewForm();
    await fillReview();
    device.network.injectFault(/POST .*review/, 'stall');

    await pressButton('Post review');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Post review' })).toBeBusy());
  });

  test('keeps the text when posting fails', async () => {
    const device = await renderReviewForm();
    await fillReview();
    device.network.injectFault(/POST .*review/, 'fail');

    await pressButton('Post review');

    await screen.findByText(/Can’t reach Eightcount/);
    expect(screen.getByLabelText('Tell other dancers')).toHaveDisplayValue('It finally clicked.');
  });

  test('disables posting while offline', async () => {
    const device = await renderReviewForm();

    device.network.setOnline(false);

    await screen.findByText('You’re offline. Connect to post your review.');
    expect(screen.getByRole('button', { name: 'Post review' })).toBeDisabled();
  });

  test('is replaced by Book again on a reviewed booking', async () => {
    await renderApp(server, (await createReviewedBooking(server)).dancer);

    await openBooking('Past');

    expect(screen.getByRole('button', { name: 'Book again' })).toBeOnTheScreen();
  });
});

describe('Reviews', () => {
  test('shows a skeleton while the list loads', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).instructor);
    device.network.injectFault(/reviews/, 'stall');

    await pressButton('Your reviews');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offers Retry when the list fails to load', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).instructor);
    device.network.injectFault(/reviews/, 'fail');

    await pressButton('Your reviews');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('asks for a connection when the list is not cached', async () => {
    const device = await renderApp(server, (await createBookableClass(server)).instructor);
    device.network.setOnline(false);

    await pressButton('Your reviews');

    expect(await screen.findByText('Connect to the internet to see this.')).toBeOnTheScreen();
  });

  test('says when there are none', async () => {
    await renderApp(server, (await createBookableClass(server)).instructor);

    await pressButton('Your reviews');

    expect(await screen.findByText('No reviews yet')).toBeOnTheScreen();
  });

  test('shows the instructor’s reply once posted', async () => {
    await renderApp(server, (await createReviewedBooking(server)).instructor);
    await pressButton('Your reviews');
    await pressButton('Reply');
    await fillField('Your reply', 'Thank you, Hanna!');

    await pressButton('Post reply');

    expect(await screen.findByText('Thank you, Hanna!')).toBeOnTheScreen();
  });

  test('offers no second reply', async () => {
    const { instructor, review } = await createReviewedBooking(server);
    await instructor.post(`/v1/reviews/${review.id}/reply`, { text: 'Thank you!' });
    await renderApp(server, instructor);

    await pressButton('Your reviews');

    await screen.findByText('Thank you!');
    expect(screen.queryByRole('button', { name: 'Reply' })).not.toBeOnTheScreen();
  });

  test('lets another dancer report a review from the class page', async () => {
    await createReviewedBooking(server);
    await renderApp(server, await createDancer(server));
    await pressButton(/Salsa On2 from step one/);
    await pressButton(/^See all/);
    await pressButton('Report');
    await pressControl('radio', 'Spam or a scam');

    await pressButton('Send report');

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  });
});
