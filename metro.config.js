const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Metro would otherwise crawl and watch the built networks and function bundles.
const GENERATED_PATH_PATTERN = /[\\/](\.cache[\\/]networks|functions[\\/]build)[\\/]/;

const config = mergeConfig(getDefaultConfig(__dirname), { resolver: { blockList: [GENERATED_PATH_PATTERN] } });

// Adds the debug ids that match a crash to its source map, and leaves out Sentry's browser-only features.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
