const { defineConfig } = require('@playwright/test');
const which = require('which');

const { CHROMIUM_PATH, CI, WEB_DIR = 'dist', WEB_PORT = '4173' } = process.env;
const baseURL = `http://127.0.0.1:${WEB_PORT}`;

/** With no Chromium on the PATH, Playwright uses the one from `npx playwright install`. */
const executablePath =
  CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

module.exports = defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(CI),
  workers: 2,
  reporter: 'list',
  timeout: 60_000,
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  webServer: {
    command: `npx sirv "${WEB_DIR}" --single --quiet --host 127.0.0.1 --port ${WEB_PORT}`,
    url: baseURL,
  },
});
