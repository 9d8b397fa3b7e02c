const fs = require('node:fs');
const path = require('node:path');

const API_PORT = process.env.E2E_API_PORT ?? '8100';
const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8180';
const MACOS_BROWSERS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const pathCandidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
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
