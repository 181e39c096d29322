import { fireEvent, screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../server/test/support/userFactories';

/** Presses a control once it is on screen and enabled. */
export async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Signs in from the Welcome screen, with the factories' password. */
export async function signIn({ email }) {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

export async function sendText(text) {
  await fillField(/^Message \S+$|^Write a message$/, text);
  await pressButton('Send');
}

export async function joinFromLobby() {
  await screen.findByText('Camera check');
  await pressButton('Join lesson');
}
