import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../../src/services/native/location.js';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  PositionError: { PERMISSION_DENIED: 1 },
}));

function setIosAuthorization(authorization) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockResolvedValue(authorization);
}

function setAndroidPermissions(fineResult, coarseResult) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fineResult,
    'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
  });
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 23.99, longitude: 90.38, accuracy: 12 } }),
  );
});

test('returns the coordinates when the permission is granted', async () => {
  setIosAuthorization('granted');
  expect(await location.getCurrentPosition()).toEqual({
    status: 'granted',
    latitude: 23.99,
    longitude: 90.38,
  });
});

test('requests a position with a timeout of 15 s', async () => {
  setIosAuthorization('granted');
  await location.getCurrentPosition();
  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.timeout).toBe(15_000);
});

test.each([
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['disabled', 'unavailable'],
])('iOS authorization %s gives status %s', async (authorization, status) => {
  setIosAuthorization(authorization);
  expect(await location.getCurrentPosition()).toEqual({ status });
});

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['never_ask_again', 'never_ask_again', 'denied'],
])(
  'Android fine %s and coarse %s give status %s',
  async (fineResult, coarseResult, status) => {
    setAndroidPermissions(fineResult, coarseResult);
    expect(await location.getCurrentPosition()).toMatchObject({ status });
  },
);

test.each([
  ['PERMISSION_DENIED', 'denied', 1],
  ['POSITION_UNAVAILABLE', 'unavailable', 2],
  ['TIMEOUT', 'unavailable', 3],
  ['SETTINGS_NOT_SATISFIED (a cancelled dialog)', 'unavailable', 5],
  ['INTERNAL_ERROR', 'unavailable', -1],
])('error %s gives status %s', async (errorName, status, code) => {
  setAndroidPermissions('granted', 'granted');
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code, message: errorName }),
  );
  expect(await location.getCurrentPosition()).toEqual({ status });
});
