const {defineConfig} = require('@playwright/test');
const {
  API_PORT,
  API_URL,
  createLaunchOptions,
  EXTERNAL_API_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} = require('./e2e/support/environment');

const serverOptions = {
  env: {API_PORT, PREVIEW_PORT, PREVIEW_API_URL: API_URL},
  timeout: 300000,
  gracefulShutdown: {signal: 'SIGTERM', timeout: 20000},
};
const apiServer = {
  command: 'exec dev/scripts/python -m dev.server --temporary',
  url: `${API_URL}/health`,
  ...serverOptions,
};
const previewServer = {
  command: 'exec webpack serve --mode production --config dev/preview/webpack.config.js',
  url: PREVIEW_URL,
  ...serverOptions,
};

module.exports = defineConfig({
  // Tests share one server and may advance its clock, so each runs alone.
  workers: 1,
  timeout: 120000,
  expect: {timeout: 15000},
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js'},
    {name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.tour.js', timeout: 600000},
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: {width: 390, height: 844},
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    // The proxy drill's certificate is self-signed.
    ignoreHTTPSErrors: Boolean(EXTERNAL_API_URL),
    launchOptions: createLaunchOptions(),
  },
  webServer: EXTERNAL_API_URL ? [previewServer] : [apiServer, previewServer],
});
