import { screen, waitFor } from '@testing-library/react-native';
import { createUnreadConversation } from '../../../server/test/support/messagingFactories';
import { fillField, pressButton, pressControl } from './actions';
import { launchApp, renderApp } from './renderApp';

export function openMessagesTab() {
  return pressControl('tab', /^Messages/);
}

export async function openThread(memberName = 'Lucía Reyes') {
  await openMessagesTab();
  await pressButton(new RegExp(memberName));
  await screen.findByRole('heading', { name: memberName });
}

/** Starts the app of a dancer who has an unread message. */
export async function renderConversation(server, fields) {
  const fixture = await createUnreadConversation(server, fields);
  return { ...fixture, device: await renderApp(server, fixture.dancer) };
}

export async function renderThread(server, fields) {
  const fixture = await renderConversation(server, fields);
  await openThread();
  return fixture;
}

/** `Text` passes a new style array each time it renders, so the same array means that it has not rendered again. */
export async function findTextStyle(text) {
  return (await screen.findByText(text)).props.style;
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
