import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBookableClass, createRequestedBooking } from '../../../server/test/support/bookingFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

async function renderReportSheet() {
  const fixture = await createBookableClass(server);
  const device = await renderApp(server, fixture.dancer);
  await pressButton(/Salsa On2 from step one/);
  await pressButton('Report this class');
  return { ...fixture, device };
}

async function fillReport() {
  await pressControl('radio', 'False or misleading');
  await fillField('Tell us more', 'This is not salsa.');
}

describe('a sheet', () => {
  test('closes on Android’s back button', async () => {
    await renderReportSheet();
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');

    await fireEvent(modal, 'requestClose');

    expect(screen.queryByRole('heading', { name: 'Report this class' })).not.toBeOnTheScreen();
  });

  test('hides under a screen that a link opens', async () => {
    const { device, instructor } = await renderReportSheet();

    device.links.receiveUrl(`eightcount://instructors/${instructor.id}`);

    await screen.findByText('Twelve years on stage.');
    expect(screen.queryByText('Send report', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });

  test('returns with its input when the linked screen closes', async () => {
    const { device, instructor } = await renderReportSheet();
    await fillReport();
    device.links.receiveUrl(`eightcount://instructors/${instructor.id}`);
    await screen.findByText('Twelve years on stage.');

    await pressButton('Back');

    expect(await screen.findByLabelText('Tell us more')).toHaveDisplayValue('This is not salsa.');
  });

  test('stays open while its confirmed action is pending', async () => {
    const device = await renderApp(server, (await createRequestedBooking(server)).instructor);
    device.network.injectFault(/decline/, 'stall');
    await pressButton('Decline');
    await pressButton('Decline request');

    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Decline request' })).toBeBusy();
  });
});

describe('the report sheet', () => {
  test('requires a reason', async () => {
    await renderReportSheet();

    await pressButton('Send report');

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a reason');
  });

  test('shows that sending is in progress', async () => {
    const { device } = await renderReportSheet();
    await fillReport();
    device.network.injectFault(/reports/, 'stall');

    await pressButton('Send report');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send report' })).toBeBusy());
  });

  test('keeps the details when it is sent offline', async () => {
    const { device } = await renderReportSheet();
    await fillReport();
    device.network.setOnline(false);

    await pressButton('Send report');

    await screen.findByText(/Can’t reach Eightcount/);
    expect(screen.getByLabelText('Tell us more')).toHaveDisplayValue('This is not salsa.');
  });

  test('closes on Done after the report is sent', async () => {
    await renderReportSheet();
    await fillReport();
    await pressButton('Send report');
    await screen.findByText('Thanks for telling us');

    await pressButton('Done');

    expect(screen.queryByText('Thanks for telling us')).not.toBeOnTheScreen();
  });
});
