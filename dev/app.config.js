const { readBuildSettings } = require('../env');
const { createAppConfig } = require('../scripts/create-app-config');

const config = createAppConfig(readBuildSettings({ requiresPublicUrl: false }));

module.exports = { ...config, extra: { ...config.extra, devServerPort: process.env.PORT ?? '3000' } };
