const { version: runtimeVersion } = require('@babel/runtime/package.json');
const dotenv = require('dotenv');
const { readFileSync } = require('node:fs');

// Only the variables that .env.example lists are inlined. metro.config.js loads their values.
const variableNames = Object.keys(dotenv.parse(readFileSync(`${__dirname}/.env.example`)));

module.exports = {
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@domain': './domain' } }],
    ['transform-inline-environment-variables', { include: variableNames }],
    'react-native-worklets/plugin',
  ],
  // With the version, Babel imports its newer helpers instead of copying them into each module.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: runtimeVersion }]],
};
