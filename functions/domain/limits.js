// Upper bounds of every input. firestore.rules repeats those of directly written documents.

export const MAX_TEXT_LENGTHS = {
  id: 128,
  code: 40,
  barcode: 128,
  name: 120,
  shortText: 60,
  email: 254,
  phone: 30,
  reason: 200,
  address: 500,
  notes: 2000,
  password: 4096,
};

export const MAX_QUANTITY = 1_000_000;
export const MAX_WIDTH_CM = 1000;
export const MAX_LINE_COUNT = 50;
export const MAX_PAYLOAD_BYTES = 64 * 1024;

export const MAX_PHOTO_COUNT = 6;
export const MAX_PHOTO_BYTES = 5_000_000;
export const MAX_PHOTO_EDGE_PX = 1600;
