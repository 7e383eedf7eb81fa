import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { camera } from '../../src/services/native/camera.js';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

const PHOTO_RESPONSE = { assets: [{ uri: 'file:///cache/photo.jpg' }] };

function setPermission(status, { isGrantedOnRequest = false } = {}) {
  VisionCamera.cameraPermissionStatus = status;
  VisionCamera.requestCameraPermission.mockResolvedValue(isGrantedOnRequest);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission('authorized');
});

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
  ['restricted', false],
])('hasPermission for status %s is %s', (status, expected) => {
  setPermission(status);
  expect(camera.hasPermission()).toBe(expected);
});

test('requestPermission is granted when the user allows the camera', async () => {
  setPermission('not-determined', { isGrantedOnRequest: true });
  expect(await camera.requestPermission()).toBe('granted');
});

test('takePhoto does not open the camera when the permission is denied', async () => {
  setPermission('not-determined');
  expect(await camera.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCamera).not.toHaveBeenCalled();
});

test('choosePhoto needs no camera permission', async () => {
  setPermission('denied');
  launchImageLibrary.mockResolvedValue(PHOTO_RESPONSE);
  expect(await camera.choosePhoto()).toMatchObject({ status: 'selected' });
});

describe.each([
  ['takePhoto', launchCamera],
  ['choosePhoto', launchImageLibrary],
])('%s', (methodName, launchPicker) => {
  test('returns the URI of the photo', async () => {
    launchPicker.mockResolvedValue(PHOTO_RESPONSE);
    expect(await camera[methodName]()).toEqual({
      status: 'selected',
      uri: 'file:///cache/photo.jpg',
    });
  });

  test('requests a re-encoded photo with a long edge of 1600 px', async () => {
    launchPicker.mockResolvedValue(PHOTO_RESPONSE);
    await camera[methodName]();
    expect(launchPicker).toHaveBeenCalledWith({
      mediaType: 'photo',
      maxWidth: 1600,
      maxHeight: 1600,
      quality: 0.7,
      assetRepresentationMode: 'compatible',
    });
  });

  test('is cancelled when the user closes the picker', async () => {
    launchPicker.mockResolvedValue({ didCancel: true });
    expect(await camera[methodName]()).toEqual({ status: 'cancelled' });
  });

  test('is denied when the picker reports a missing permission', async () => {
    launchPicker.mockResolvedValue({ errorCode: 'permission' });
    expect(await camera[methodName]()).toEqual({ status: 'denied' });
  });

  test('rejects when the picker fails', async () => {
    launchPicker.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Activity error',
    });
    await expect(camera[methodName]()).rejects.toThrow(
      'errorCode others: Activity error',
    );
  });
});
