import { useObjectOutput } from 'react-native-vision-camera';

// iOS reports UPC-A as EAN-13 with a leading zero.
const BARCODE_TYPES = [
  'aztec',
  'codabar',
  'code-39',
  'code-93',
  'code-128',
  'data-matrix',
  'ean-8',
  'ean-13',
  'interleaved-2-of-5',
  'itf-14',
  'pdf-417',
  'qr',
  'upc-e',
];

/** A camera output that calls `onDetect(texts)` with the barcodes that AVFoundation finds in a frame. */
export function useBarcodeOutput({ onDetect }) {
  return useObjectOutput({
    types: BARCODE_TYPES,
    onObjectsScanned: barcodes =>
      onDetect(barcodes.map(barcode => barcode.value)),
  });
}
