import { AppState } from 'react-native';
import { createNativeAppLifecycle } from '../../src/adapters/nativeAppLifecycle';

test.each([
  [
    ['inactive', 'background', 'active'],
    [false, true],
  ],
  [['inactive', 'active'], []],
])('reports the states %j as the foreground changes %j', (states, expectedChanges) => {
  const changes = [];
  createNativeAppLifecycle().subscribe((isForeground) => changes.push(isForeground));
  const [, notifyListener] = AppState.addEventListener.mock.lastCall;

  states.forEach(notifyListener);

  expect(changes).toEqual(expectedChanges);
});
