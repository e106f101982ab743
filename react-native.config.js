module.exports = {
  assets: ['./src/assets/fonts'],
  dependencies: {
    // iOS decodes QR codes with AVFoundation, so it does not link ML Kit.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
