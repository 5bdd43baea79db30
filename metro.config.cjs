const { getDefaultConfig } = require('expo/metro-config');
const getAppConfig = require('./app.config.cjs');

const config = getDefaultConfig(__dirname);

// Babel inlines these values, but Metro's cache key omits them, so a build could ship an earlier build's settings.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify([publicSettings, getAppConfig({ projectRoot: __dirname })]);

module.exports = config;
