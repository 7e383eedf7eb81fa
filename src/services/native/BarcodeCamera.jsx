import { useState } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import { useBarcodeOutput } from './useBarcodeOutput';

export function BarcodeCamera({ isActive, isTorchOn, onScan, onError, style }) {
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [isRunning, setIsRunning] = useState(false);
  const barcodeOutput = useBarcodeOutput({ onDetect: handleDetect, onError });
  // Android fails any torch mode, "off" included, on a closed camera or one without a torch.
  const canSetTorch = hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';

  function handleDetect(texts) {
    // A barcode with binary content has no text.
    const text = texts.find(Boolean);
    if (text) {
      onScan(text);
    }
  }

  return (
    <Camera
      device="back"
      isActive={isActive}
      outputs={[barcodeOutput]}
      torchMode={canSetTorch ? torchMode : undefined}
      orientationSource="interface"
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
