import { DEMO_DANCER_EMAIL } from '../../apps/server/dev/demo/credentials.ts';
import { getSuccessBody } from '../../apps/server/test/support/httpClient.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 800 }, bypassCSP: true });

test('public pages', async ({ server, page }) => {
  async function capturePage(name, path) {
    await page.goto(server.url + path);
    await captureScreen(page, `public/${name}`);
    await page.screenshot({ path: `screenshots/public/${name}-desktop.png`, fullPage: true });
  }
  const dancer = await server.signIn(DEMO_DANCER_EMAIL);
  const [listing] = (await getSuccessBody(dancer.get('/v1/classes'))).items;

  await capturePage('class', `/classes/${listing.id}`);
  await capturePage('instructor', `/instructors/${listing.instructorId}`);
  await capturePage('booking', '/bookings/any');
  await capturePage('not-found', '/classes/unknown');
});
