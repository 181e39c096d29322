import { captureScreen } from './captureScreen.ts';

/** Captures `<name>-loading` and `<name>-error`: the requests that match `urlPattern` stall, then fail. */
export async function captureLoadingAndError(page, name, urlPattern, openScreen) {
  const loadingCaptured = Promise.withResolvers();
  await page.route(urlPattern, (route) => loadingCaptured.promise.then(() => route.abort()));
  await openScreen();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);

  loadingCaptured.resolve();
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
  await captureScreen(page, `${name}-error`);
  await page.unroute(urlPattern);
}

/** Captures `<name>-offline`, and reconnects. */
export async function captureOffline(page, name) {
  await page.context().setOffline(true);
  await captureScreen(page, `${name}-offline`);
  await page.context().setOffline(false);
}
