import { test as base, expect } from '@playwright/test';
import { join } from 'node:path';
import { preview } from 'vite';
import { startServerProcess } from '../../apps/server/test/support/serverProcess.ts';
import { VITE_CONFIG_PATH } from './buildPreview.ts';

const SERVER_ENTRY_PATH = join(import.meta.dirname, '../../apps/server/dev/temporaryServer.ts');

function storeSession(session) {
  if (!sessionStorage.getItem('session'))
    sessionStorage.setItem('session', JSON.stringify({ version: 1, state: { session } }));
}

export const test = base.extend({
  hasDemoData: [false, { option: true }],

  /** A dev server for this test alone, with its clock frozen at `START_TIME`. */
  async server({ hasDemoData }, use) {
    const server = await startServerProcess(SERVER_ENTRY_PATH, hasDemoData ? ['--demo-data'] : []);
    await use(server);
    await server.stop();
  },

  async previewUrl({ server }, use) {
    Object.assign(process.env, { HOST: '127.0.0.1', PORT: new URL(server.url).port });
    const previewServer = await preview({
      configFile: VITE_CONFIG_PATH,
      logLevel: 'silent',
      preview: { host: '127.0.0.1', port: 0 },
    });
    await use(previewServer.resolvedUrls.local[0]);
    await previewServer.close();
  },

  /** Opens the app on a new device, signed in to the account of `user.email` if given, and returns its page. */
  async openApp({ browser, server, previewUrl }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async (user, contextOptions = {}) => {
      const session = user && (await server.signIn(user.email)).session;
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: session?.user.timeZone ?? 'Europe/Berlin',
        permissions: ['camera', 'microphone'],
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      if (session) await page.addInitScript(storeSession, session);
      await page.goto(`${previewUrl}app.html`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
