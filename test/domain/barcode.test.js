import { findItemByScannedText, getDerivedItemFields } from '#domain/stock.js';

const ITEMS = [
  { code: 'WV-100', barcode: '036000291452' },
  { code: '007', barcode: '0042' },
].map(item => ({
  ...item,
  ...getDerivedItemFields({
    ...item,
    availableQty: '0.000',
    reorderLevel: '0.000',
  }),
}));

test.each(['036000291452', '0036000291452', '036000291452\r\n', 'wv-100'])(
  'finds the item for the scanned text %p',
  scannedText => {
    expect(findItemByScannedText(ITEMS, scannedText).code).toBe('WV-100');
  },
);

test.each(['42', '7'])(
  'treats leading zeros as significant for %p',
  scannedText => {
    expect(findItemByScannedText(ITEMS, scannedText)).toBeUndefined();
  },
);
