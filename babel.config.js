module.exports = {
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@domain': './domain' } }],
    'react-native-worklets/plugin',
  ],
  presets: ['module:@react-native/babel-preset'],
};
