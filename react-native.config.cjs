module.exports = {
  dependencies: {
    // ML Kit has no arm64 simulator build, so iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
