const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const dotenv = require('dotenv');
const path = require('node:path');
const tsx = require('tsx/cjs/api');

const { parseFirebaseOptions, VARIABLE_NAMES } = tsx.require(
  './src/config/parseFirebaseOptions.ts',
  __filename,
);

// The transform workers inherit these variables, and Babel inlines them.
dotenv.config({ path: path.join(__dirname, '.env'), quiet: true });

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache key ignores the environment, so a changed .env would keep its old values.
  cacheVersion: JSON.stringify(VARIABLE_NAMES.map((name) => process.env[name])),
  transformer: {
    getTransformOptions(entryFiles, options, getDependencies) {
      // Gradle and Xcode bundle through Metro, so an incomplete .env fails their release build.
      if (!options.dev) {
        parseFirebaseOptions(process.env);
      }
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
    minifierConfig: {
      ...defaultConfig.transformer.minifierConfig,
      // Firebase repeats one licence header over 300 times. Hermes bytecode keeps no comment.
      output: { ...defaultConfig.transformer.minifierConfig.output, comments: false },
    },
  },
});
