const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry receives errors only, so its session replay for browsers is left out.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
