import { AppState } from 'react-native';
import { createNativeAppLifecycle } from '../../src/adapters/nativeAppLifecycle';

function recordForegroundChanges() {
  const changes = [];
  createNativeAppLifecycle().subscribe((isForeground) => changes.push(isForeground));
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  return { changes, emitState };
}

test('reports a move to the background and the return from it', () => {
  const { changes, emitState } = recordForegroundChanges();

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(changes).toEqual([false, true]);
});

test('does not report an app that was only inactive', () => {
  const { changes, emitState } = recordForegroundChanges();

  emitState('inactive');
  emitState('active');

  expect(changes).toEqual([]);
});
