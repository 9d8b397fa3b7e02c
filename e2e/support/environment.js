const fs = require('node:fs');
const path = require('node:path');

const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8180';
// The headless shell comes first, because it opens a context about twice as fast.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
const MACOS_BROWSERS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const pathCandidates = EXECUTABLE_NAMES.flatMap((name) =>
    process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? [...pathCandidates, ...MACOS_BROWSERS].find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

module.exports = {
  API_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  PREVIEW_PORT,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  findChromium,
};
