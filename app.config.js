const { readBuildSettings } = require('./env');
const { createAppConfig } = require('./scripts/create-app-config');

// scripts/build-web.ts sets BUILD_TARGET. Every other use of this project is a phone release.
module.exports = createAppConfig(readBuildSettings({ requiresPublicUrl: process.env.BUILD_TARGET !== 'web' }));
