import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { configure } from '@testing-library/react-native';
import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 15_000 });

// LegendList rows ignore presses until they are measured.
nativeMethods.measure.mockImplementation((callback) => callback(0, 0, 390, 120, 0, 0));

const consoleMessages = [];
console.error = console.warn = (...args) => consoleMessages.push(format(...args));

afterEach(() => {
  if (consoleMessages.length > 0)
    throw new Error(`Unexpected console output:\n${consoleMessages.splice(0).join('\n')}`);
});

// The real server's responses arrive at any time, so they cannot be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
