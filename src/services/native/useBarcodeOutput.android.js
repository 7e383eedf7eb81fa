import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

const BARCODE_FORMATS = ['all-formats'];

/** A camera output that calls `onDetect(texts)` with the barcodes that ML Kit finds in a frame. */
export function useBarcodeOutput({ onDetect, onError }) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: barcodes =>
      onDetect(barcodes.map(barcode => barcode.rawValue)),
    onError,
  });
}
