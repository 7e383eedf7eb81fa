import { Linking } from 'react-native';
import { getVersion } from 'react-native-device-info';

export function createDevice(storeUrl) {
  return {
    appVersion: getVersion(),
    storeUrl,
    openSettings: () => Linking.openSettings(),
    openUrl: url => Linking.openURL(url),
  };
}
