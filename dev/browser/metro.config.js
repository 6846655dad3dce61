const path = require('node:path');
const { mergeConfig } = require('@react-native/metro-config');
const sirv = require('sirv');
const phoneConfig = require('../../metro.config');

const port = Number(process.env.PORT ?? 8080);
const sqliteDirectory = path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
const staticDirectories = [
  path.join(__dirname, 'public'),
  path.join(phoneConfig.projectRoot, 'assets'),
  sqliteDirectory,
];

/** Bundles the browser entry. The only module that it maps is the renderer. */
module.exports = mergeConfig(phoneConfig, {
  watchFolders: [phoneConfig.projectRoot],
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: ['browser'],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  transformer: { assetRegistryPath: 'react-native-web/asset-registry' },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  server: {
    port,
    unstable_priorityMiddleware: staticDirectories.map((directory) =>
      sirv(directory, { dev: true }),
    ),
  },
  reporter: {
    update(event) {
      if (event.type === 'server_listening') console.log(`Care Habit: http://127.0.0.1:${port}/`);
      if (event.error) console.error(event.error.message);
    },
  },
});
