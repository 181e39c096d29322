export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function fillField(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Screens lower in the navigation stack stay in the DOM, so this matches visible text only. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function checkOption(page, name) {
  return page.getByRole('checkbox', { name }).first().click();
}

/** Restarts the app with the session as its only stored data. */
export async function restartWithoutCache(page) {
  await page.addInitScript(() => {
    const session = sessionStorage.getItem('session');
    sessionStorage.clear();
    sessionStorage.setItem('session', session);
  });
  await page.reload();
}
