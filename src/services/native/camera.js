import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import { MAX_PHOTO_EDGE_PX } from '#domain/limits.js';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PX,
  maxHeight: MAX_PHOTO_EDGE_PX,
  // Below 1, the picker re-encodes every photo, which turns HEIC into JPEG and drops its GPS tags.
  quality: 0.7,
  assetRepresentationMode: 'compatible',
};

function hasPermission() {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

async function requestPermission() {
  const isGranted =
    hasPermission() || (await VisionCamera.requestCameraPermission());
  return isGranted ? 'granted' : 'denied';
}

function convertPickerResponse({ didCancel, errorCode, errorMessage, assets }) {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(
      `The image picker failed with errorCode ${errorCode}: ${errorMessage ?? 'no errorMessage'}`,
    );
  }
  return { status: 'selected', uri: assets[0].uri };
}

async function takePhoto() {
  // launchCamera does not ask: without the permission it fails on Android and is black on iOS.
  if ((await requestPermission()) === 'denied') {
    return { status: 'denied' };
  }
  return convertPickerResponse(await launchCamera(PICKER_OPTIONS));
}

async function choosePhoto() {
  return convertPickerResponse(await launchImageLibrary(PICKER_OPTIONS));
}

export const camera = {
  hasPermission,
  requestPermission,
  takePhoto,
  choosePhoto,
};
