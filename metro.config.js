const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

// The native build already contains the icon font. The package's default entry, which Paper imports, would add a second
// copy as a Metro asset, and its `static` entry does not.
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(context, moduleName === ICON_PACKAGE ? `${ICON_PACKAGE}/static` : moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: [/\/server\/\.venv\/.*/], resolveRequest},
});
