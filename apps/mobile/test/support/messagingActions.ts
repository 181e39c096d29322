import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressControl } from './actions';
import { launchApp } from './renderApp';

export function openMessagesTab() {
  return pressControl('tab', /^Messages/);
}

export async function openThread(memberName = 'Lucía Reyes') {
  await openMessagesTab();
  await pressButton(new RegExp(memberName));
  await screen.findByRole('heading', { name: memberName });
}

export async function sendText(text) {
  await fillField(/^Message \S+$|^Write a message$/, text);
  await pressButton('Send');
}

export function getStoredText(device) {
  return [...device.storage.items.values()].join('\n');
}

/** The cache is written at most once a second. */
export function waitForStoredText(device, text) {
  return waitFor(() => expect(getStoredText(device)).toContain(text));
}

/** Terminates the app and starts it again on the same device. */
export async function restartApp(device) {
  await screen.unmount();
  await launchApp(device);
}
