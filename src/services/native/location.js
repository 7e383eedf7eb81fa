import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 15_000,
  maximumAge: 10_000,
  // Android: use GPS alone if the user declines Google's "improve accuracy" dialog.
  forceRequestLocation: true,
};

const STATUS_BY_IOS_AUTHORIZATION = {
  granted: 'granted',
  denied: 'denied',
  restricted: 'denied',
  // Location Services are off for the whole phone.
  disabled: 'unavailable',
};

async function requestPermission() {
  if (Platform.OS === 'ios') {
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return STATUS_BY_IOS_AUTHORIZATION[authorization];
  }
  // From Android 12 both are requested together, and the user may grant only the approximate one.
  const resultsByPermission = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  const isGranted = Object.values(resultsByPermission).includes(
    PermissionsAndroid.RESULTS.GRANTED,
  );
  return isGranted ? 'granted' : 'denied';
}

function readPosition() {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude } }) =>
        resolve({ status: 'granted', latitude, longitude }),
      ({ code }) =>
        resolve({
          status:
            code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      POSITION_OPTIONS,
    );
  });
}

export const location = {
  async getCurrentPosition() {
    const status = await requestPermission();
    return status === 'granted' ? readPosition() : { status };
  },
};
