const fs = require('node:fs');
const path = require('node:path');

const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8180';
// An API that is already running, such as the proxy drill's. It must have the development routes.
const EXTERNAL_API_URL = process.env.E2E_API_URL;
const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_BROWSERS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Prefers the headless shell, which opens a context about twice as fast but cannot show a PDF. */
function findChromium(needsPdfViewer) {
  const names = needsPdfViewer ? BROWSER_NAMES : ['chromium-headless-shell', ...BROWSER_NAMES];
  const pathCandidates = names.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_BROWSERS].find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

function createLaunchOptions({needsPdfViewer = false} = {}) {
  // Phones do not hint fonts, and hinting changes where lines wrap.
  return {executablePath: findChromium(needsPdfViewer), args: ['--font-render-hinting=none']};
}

module.exports = {
  API_PORT,
  API_URL: EXTERNAL_API_URL ?? `http://127.0.0.1:${API_PORT}`,
  EXTERNAL_API_URL,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  createLaunchOptions,
};
