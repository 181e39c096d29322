import { openTab, pressButton } from './actions.ts';

export async function openThread(page, memberName) {
  await openTab(page, 'Messages');
  await pressButton(page, new RegExp(memberName));
  await page.getByRole('heading', { name: memberName }).waitFor();
}

export function fillComposer(page, text) {
  return page.getByRole('textbox', { name: /message/i }).fill(text);
}

export async function sendText(page, text) {
  await fillComposer(page, text);
  await pressButton(page, 'Send');
}
