const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Metro caches each file with its EXPO_PUBLIC_ settings inlined. Without this, a build after a change of settings
// would keep the old values.
const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
config.cacheVersion = JSON.stringify(publicSettings.sort());

module.exports = config;
