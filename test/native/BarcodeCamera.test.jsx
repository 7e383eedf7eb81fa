import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { useCameraDevice } from 'react-native-vision-camera';
import { BarcodeCamera } from '../../src/services/native/BarcodeCamera.jsx';
import { useBarcodeOutput as useAndroidBarcodeOutput } from '../../src/services/native/useBarcodeOutput.android.js';

// Each fake output is its own options, so a test can call their callbacks.
jest.mock('react-native-vision-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: props => <View aria-label="Camera" {...props} />,
    useCameraDevice: jest.fn(),
    useObjectOutput: options => options,
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: options => options,
}));

function renderCamera({ hasTorch = true, ...props }) {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<BarcodeCamera isActive {...props} />);
  return screen.getByLabelText('Camera');
}

test('reports the first barcode of a frame that has text', () => {
  const onScan = jest.fn();
  const [output] = renderCamera({ onScan }).props.outputs;
  output.onObjectsScanned([{}, { value: '036000291452' }, { value: 'FW-110' }]);
  expect(onScan.mock.calls).toEqual([['036000291452']]);
});

test('reports nothing for a frame without a barcode', () => {
  const onScan = jest.fn();
  const [output] = renderCamera({ onScan }).props.outputs;
  output.onObjectsScanned([]);
  expect(onScan).not.toHaveBeenCalled();
});

test('reads the raw value of a barcode on Android', () => {
  const onDetect = jest.fn();
  const { result } = renderHook(() => useAndroidBarcodeOutput({ onDetect }));
  result.current.onBarcodeScanned([{ rawValue: '036000291452' }]);
  expect(onDetect).toHaveBeenCalledWith(['036000291452']);
});

test('sets the torch only once the camera is running', () => {
  const cameraView = renderCamera({ isTorchOn: true });
  expect(cameraView.props.torchMode).toBeUndefined();
  fireEvent(cameraView, 'started');
  expect(cameraView.props.torchMode).toBe('on');
});

test('sets no torch mode on a camera without a torch', () => {
  const cameraView = renderCamera({ isTorchOn: true, hasTorch: false });
  fireEvent(cameraView, 'started');
  expect(cameraView.props.torchMode).toBeUndefined();
});

test('reports a camera failure', () => {
  const onError = jest.fn();
  const error = new Error('Camera is in use');
  renderCamera({ onError }).props.onError(error);
  expect(onError).toHaveBeenCalledWith(error);
});
