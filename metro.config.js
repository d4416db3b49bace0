const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Expo's default config, plus the debug id that ties a crash report to its source map.
module.exports = getSentryExpoConfig(__dirname);
