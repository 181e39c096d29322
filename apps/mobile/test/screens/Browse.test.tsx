import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBookableClass, createClass } from '../../../server/test/support/bookingFactories';
import { MONDAY_RULE } from '../../../server/test/support/teachingFactories';
import { createDancer } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const SEARCH_LABEL = 'Style, class or instructor';

/** Opens Browse on one class, "Shines". */
async function renderBrowse(classFields = {}) {
  const { dancer } = await createBookableClass(server, { title: 'Shines', ...classFields });
  const device = await renderApp(server, dancer);
  await screen.findByText('Shines');
  return device;
}

async function renderBrowseWithTwoClasses() {
  const { dancer, instructor } = await createBookableClass(server, {
    title: 'Shines',
    rules: [MONDAY_RULE],
  });
  await createClass(instructor, {
    title: 'Ochos',
    styleId: 'tango',
    level: 'advanced',
    durationMin: 90,
    priceMinor: 6000,
  });
  await server.runJobs();
  await renderApp(server, dancer);
  await screen.findByText('Shines');
}

async function renderBrowseWithFault(pattern, mode) {
  const { dancer } = await createBookableClass(server, { title: 'Shines' });
  return renderApp(server, dancer, ({ network }) => network.injectFault(pattern, mode));
}

function listCardTitles() {
  return screen.getAllByText(/^(Shines|Ochos)$/).map((title) => title.props.children);
}

describe('states', () => {
  test('shows a skeleton while the classes load', async () => {
    await renderBrowseWithFault(/GET \/v1\/classes/, 'stall');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads the classes on Retry after an error', async () => {
    const device = await renderBrowseWithFault(/GET \/v1\/classes/, 'fail');
    await screen.findByText('This didn’t load');
    device.network.clearFaults();

    await pressButton('Retry');

    await waitFor(() => expect(listCardTitles()).toEqual(['Shines']));
  });

  test('says when there are no classes at all', async () => {
    await renderApp(server, await createDancer(server));

    expect(await screen.findByText('No classes yet')).toBeOnTheScreen();
  });

  test('says how old the classes are when offline', async () => {
    await server.freezeClock('2027-01-12T14:00:30Z');
    const device = await renderBrowse();

    device.network.setOnline(false);

    expect(await screen.findByText('Classes as of 15:00. Connect to book.')).toBeOnTheScreen();
  });

  test('hides the next open time when offline', async () => {
    const device = await renderBrowse();

    device.network.setOnline(false);

    expect(await screen.findByText('Connect to see open times')).toBeOnTheScreen();
  });

  test.each([
    ['Next: Wed 18:00 your time', [{ weekday: 3, startLocal: '12:00', endLocal: '13:00' }]],
    ['Next: 19 Jan, 00:00 your time', [MONDAY_RULE]],
    ['No open times right now', []],
  ])('a card reads "%s"', async (expectedText, rules) => {
    await renderBrowse({ rules });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('styles and search', () => {
  test('a chip narrows the list to its style', async () => {
    await renderBrowseWithTwoClasses();

    await pressControl('radio', 'Tango');

    await waitFor(() => expect(listCardTitles()).toEqual(['Ochos']));
  });

  test('finds a misspelled style', async () => {
    await renderBrowseWithTwoClasses();

    await fillField(SEARCH_LABEL, 'tagno');

    await waitFor(() => expect(listCardTitles()).toEqual(['Ochos']));
  });

  test('says when a style has no classes', async () => {
    await renderBrowse();

    await pressControl('radio', 'Tap');

    expect(await screen.findByText('No classes for this style yet')).toBeOnTheScreen();
  });

  test('suggests classes under an empty result', async () => {
    await renderBrowse();

    await fillField(SEARCH_LABEL, 'polka');

    expect(await screen.findByText('You might like')).toBeOnTheScreen();
  });

  test('"Show all classes" clears the search', async () => {
    await renderBrowse();
    await fillField(SEARCH_LABEL, 'polka');

    await pressButton('Show all classes');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe('filters', () => {
  test.each(['Advanced', '90 min', /Morning/])('%s leaves the one matching class', async (optionName) => {
    await renderBrowseWithTwoClasses();
    await pressButton('Filters');
    await pressControl('checkbox', optionName);

    await pressButton('Show 1 class');

    await waitFor(() => expect(listCardTitles()).toEqual(['Ochos']));
  });

  test('a screen reader can raise the lowest price', async () => {
    await renderBrowse();
    await pressButton('Filters');
    const thumb = await screen.findByRole('slider', { name: 'Lowest price' });

    await fireEvent(thumb, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(await screen.findByText('From $49')).toBeOnTheScreen();
  });

  test('the count includes the selected style', async () => {
    await renderBrowseWithTwoClasses();
    await pressControl('radio', 'Tango');

    await pressButton('Filters');

    expect(await screen.findByRole('button', { name: 'Show 1 class' })).toBeOnTheScreen();
  });

  test('the button counts the applied filters', async () => {
    await renderBrowse();
    await pressButton('Filters');
    await pressControl('checkbox', 'Spanish');

    await pressButton('Show 0 classes');

    expect(await screen.findByRole('button', { name: 'Filters, 1 applied' })).toBeOnTheScreen();
  });

  test('"Clear all" deselects the options', async () => {
    await renderBrowse();
    await pressButton('Filters');
    await pressControl('checkbox', 'Advanced');

    await pressButton('Clear all');

    expect(screen.getByRole('checkbox', { name: 'Advanced' })).not.toBeChecked();
  });
});

describe('saved classes', () => {
  test('lists a class whose heart was tapped', async () => {
    await renderBrowse();
    await pressControl('checkbox', 'Save class');

    await pressButton('Saved classes');

    await screen.findByRole('heading', { name: 'Saved classes' });
    await waitFor(() => expect(listCardTitles()).toEqual(['Shines']));
  });

  test('is empty once the last heart is cleared', async () => {
    const { dancer, danceClass } = await createBookableClass(server);
    await dancer.put(`/v1/me/saved-classes/${danceClass.id}`);
    await renderApp(server, dancer);
    await pressButton('Saved classes');

    await fireEvent.press(await screen.findByRole('checkbox', { name: 'Save class', checked: true }));

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  test('fills the heart before the server answers', async () => {
    await renderBrowseWithFault(/PUT \/v1\/me\/saved-classes/, 'stall');

    await pressControl('checkbox', 'Save class');

    expect(await screen.findByRole('checkbox', { name: 'Save class', checked: true })).toBeOnTheScreen();
  });

  test('says when a class could not be saved', async () => {
    await renderBrowseWithFault(/PUT \/v1\/me\/saved-classes/, 'fail');

    await pressControl('checkbox', 'Save class');

    expect(await screen.findByText('Class not saved')).toBeOnTheScreen();
  });

  test('shows a skeleton while the list loads', async () => {
    await renderBrowseWithFault(/GET \/v1\/me\/saved-classes/, 'stall');

    await pressButton('Saved classes');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('says when the list did not load', async () => {
    await renderBrowseWithFault(/GET \/v1\/me\/saved-classes/, 'fail');

    await pressButton('Saved classes');

    expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  });

  test('asks for a connection when the list is not cached', async () => {
    const device = await renderBrowse();
    device.network.setOnline(false);

    await pressButton('Saved classes');

    expect(await screen.findByText('Connect to the internet to see this.')).toBeOnTheScreen();
  });
});
