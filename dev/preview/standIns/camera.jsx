import { useEffect } from 'react';
import { drawSamplePhoto } from '../../samplePhoto.js';
import { deviceStore } from '../deviceStore.js';

function hasPermission() {
  return !deviceStore.getState().isCameraDenied;
}

async function choosePhoto() {
  const uri =
    deviceStore.getState().photoUri ??
    URL.createObjectURL(new Blob([drawSamplePhoto()], { type: 'image/png' }));
  return { status: 'selected', uri };
}

export const camera = {
  hasPermission,
  requestPermission: async () => (hasPermission() ? 'granted' : 'denied'),
  takePhoto: async () =>
    hasPermission() ? choosePhoto() : { status: 'denied' },
  choosePhoto,
};

export function BarcodeCamera({ isActive, onScan }) {
  useEffect(
    () =>
      deviceStore.subscribe(({ scan }, previousState) => {
        if (isActive && scan !== previousState.scan) {
          onScan(scan.text);
        }
      }),
    [isActive, onScan],
  );
  return null;
}
