const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./tools/findChromium');

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);

module.exports = defineConfig({
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'test/browser/flows' },
    {
      name: 'screens',
      testDir: 'test/browser/screens',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'bench', testDir: 'tools/bench', workers: 1 },
  ],
  webServer: { command: `sirv dev/dist --port ${previewPort} --single --quiet`, port: previewPort },
});
