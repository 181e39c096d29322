import { defineConfig } from '@playwright/test';
import { findChromium } from './support/findChromium.ts';

export default defineConfig({
  globalSetup: './support/buildPreview.ts',
  outputDir: '../test-results',
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    { name: 'screenshots', testDir: './screenshots', timeout: 300_000, use: { hasDemoData: true } },
  ],
});
