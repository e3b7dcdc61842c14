const path = require('node:path');

const { createMetroConfig } = require('./scripts/create-metro-config');

const config = createMetroConfig(__dirname);

// Expo inlines EXPO_PUBLIC_ values, which drops Sentry from a build with no DSN. Metro's cache key omits them.
process.env.EXPO_PUBLIC_SENTRY_DSN = process.env.SENTRY_DSN ?? '';
config.cacheVersion += process.env.EXPO_PUBLIC_SENTRY_DSN;

// An import from one of these directories fails the release build.
for (const directoryName of ['bench', 'dev', 'server', 'test']) {
  const escapedPath = path.join(__dirname, directoryName, path.sep).replace(/\W/g, '\\$&');
  config.resolver.blockList.push(new RegExp(`^${escapedPath}`));
}

module.exports = config;
