// Usage: node dev/release/checkBundle.js BUNDLE. BUNDLE must contain API_URL, no font and nothing from dev/.
const fs = require('node:fs');
const {findDevModules} = require('./findDevModules');

const bundlePath = process.argv[2];
if (!fs.readFileSync(bundlePath, 'utf8').includes(JSON.stringify(process.env.API_URL))) {
  throw new Error(`${bundlePath} does not contain API_URL (${process.env.API_URL}).`);
}
const {sources} = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
const fontPath = sources.find((source) => source.endsWith('.ttf'));
if (fontPath) {
  throw new Error(`${bundlePath} contains ${fontPath}, but fonts belong to the native build.`);
}
const devModules = findDevModules(sources, process.cwd());
if (devModules.length > 0) {
  throw new Error(`${bundlePath} contains development modules: ${devModules.join(', ')}.`);
}
