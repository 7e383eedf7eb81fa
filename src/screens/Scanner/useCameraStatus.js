import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices.js';

/** `status` is pending, granted, denied or failed. */
export function useCameraStatus() {
  const { camera, connectivity, crashReporter } = useServices();
  const isForeground = useSyncExternalStore(
    connectivity.subscribe,
    () => connectivity.getState().isForeground,
  );
  const [status, setStatus] = useState('pending');

  const reportCameraError = useCallback(
    error => {
      crashReporter.reportError(error);
      setStatus('failed');
    },
    [crashReporter],
  );

  useEffect(() => {
    camera.requestPermission().then(setStatus, reportCameraError);
  }, [camera, reportCameraError]);

  // The user may have granted the permission in Settings while the app was in the background.
  const isGrantedInSettings =
    status === 'denied' && isForeground && camera.hasPermission();
  return {
    status: isGrantedInSettings ? 'granted' : status,
    isForeground,
    reportCameraError,
  };
}
