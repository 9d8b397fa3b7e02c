const path = require('node:path');

/** Returns the modules from dev/ among `sources`, the absolute paths of a source map, relative to `projectRoot`. */
function findDevModules(sources, projectRoot) {
  const relativePaths = sources.map((source) => path.relative(projectRoot, source));
  // Without this, a change of the source map's format would make every bundle pass.
  if (!relativePaths.includes('index.js')) {
    throw new Error(`The source map lists no index.js in ${projectRoot}.`);
  }
  return relativePaths.filter((relativePath) => relativePath.startsWith(`dev${path.sep}`));
}

module.exports = {findDevModules};
