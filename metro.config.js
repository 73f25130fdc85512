const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Expands the `@/` import prefix to the `src` directory. */
function resolveRequest(context, moduleName, platform) {
  const expandedName = moduleName.startsWith('@/') ? path.join(__dirname, 'src', moduleName.slice(2)) : moduleName;
  return context.resolveRequest(context, expandedName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), { resolver: { resolveRequest } });
