import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakePorts } from '../../dev/fakes/fakePorts';
import { ErrorBoundary } from '../../src/app/ErrorBoundary';
import { PortsContext } from '../../src/ports/Ports';
import { pressButton } from '../support/actions';

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockReturnValueOnce();
  const device = createFakePorts('');
  const FailingScreen = jest.fn(() => {
    throw new Error('Render failed');
  });
  await render(
    <PortsContext value={device}>
      <ErrorBoundary ports={device}>
        <FailingScreen />
      </ErrorBoundary>
    </PortsContext>,
  );
  return { device, FailingScreen };
}

test('reports a rendering error', async () => {
  const { device } = await renderFailingScreen();

  expect(device.errorReporter.reports).toEqual([{ error: new Error('Render failed') }]);
});

test('mounts the screens again on request', async () => {
  const { FailingScreen } = await renderFailingScreen();
  FailingScreen.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Back to the start');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
