const COLOURS = { WH: 'White', BK: 'Black', GY: 'Grey', NT: 'Natural' };
const FIRST_BARCODE = 8941100000011;

// [code prefix, description, widthCm, unit, reorderLevel, opening quantity by colour]
const PRODUCTS = [
  [
    'WV-3140',
    'Woven collar fusible, 140 gsm',
    112,
    'm',
    1500,
    { WH: 2813, BK: 4200, NT: 3650 },
  ],
  [
    'WV-3090',
    'Woven cuff fusible, 90 gsm',
    90,
    'm',
    800,
    { WH: 5400, BK: 0, GY: 2250 },
  ],
  [
    'WV-3180',
    'Waistband fusible, 180 gsm',
    112,
    'm',
    1000,
    { NT: 6105, BK: 3120 },
  ],
  [
    'WV-3060',
    'Placket fusible, 60 gsm',
    112,
    'm',
    1000,
    { WH: 7800, BK: 2960 },
  ],
  [
    'NW-1035',
    'Non-woven fusible, 35 gsm',
    100,
    'yd',
    4000,
    { WH: 24800, BK: 12600, GY: 9350 },
  ],
  [
    'NW-1025',
    'Non-woven microdot, 25 gsm',
    100,
    'yd',
    3000,
    { WH: 15200, BK: 8400, GY: 6100 },
  ],
  [
    'NW-1050',
    'Non-woven sew-in, 50 gsm',
    90,
    'yd',
    1500,
    { WH: 5200, BK: 3300 },
  ],
  [
    'KN-2055',
    'Warp-knit fusible, 55 gsm',
    150,
    'm',
    1200,
    { WH: 5480, BK: 7070, GY: 2875 },
  ],
  [
    'KN-2030',
    'Stretch tricot fusible, 30 gsm',
    150,
    'm',
    2000,
    { WH: 10860, BK: 6240 },
  ],
  [
    'WI-4070',
    'Weft-insert fusible, 70 gsm',
    150,
    'yd',
    600,
    { WH: 3900, BK: 2780, GY: 340 },
  ],
  ['HC-5200', 'Hair canvas, 200 gsm', 160, 'm', 300, { NT: 1460, GY: 820 }],
  ['BU-6260', 'Cap buckram, 260 gsm', 112, 'm', 400, { WH: 2150, BK: 1240 }],
  [
    'EB-7045',
    'Embroidery backing, 45 gsm',
    100,
    'kg',
    80,
    { WH: 412.5, BK: 188.25 },
  ],
];

// [item code, dayOffset, type, qty, reason]
const MOVEMENTS = [
  ['WV-3140-112-WH', -26, 'out', 500, 'Issued to slitting'],
  ['WV-3140-112-WH', -22, 'out', 1400, 'Issued to slitting'],
  ['WV-3140-112-WH', -16, 'in', 1900, 'From production'],
  ['WV-3140-112-WH', -14, 'adjust', -12.5, 'Adjusted after count'],
  ['NW-1035-100-WH', -18, 'out', 1000, 'Issued to slitting'],
  ['KN-2055-150-WH', -15, 'out', 20, 'Sample'],
];

/** An item's id is its code, so other seed files refer to items by code. */
export async function seedStock({ users, callAt, getInstant }) {
  const items = PRODUCTS.flatMap(
    ([prefix, description, widthCm, unit, reorderLevel, quantitiesByColour]) =>
      Object.entries(quantitiesByColour).map(([colourCode, openingQty]) => ({
        code: `${prefix}-${widthCm}-${colourCode}`,
        colour: COLOURS[colourCode],
        description,
        widthCm,
        unit,
        reorderLevel,
        openingQty,
      })),
  );

  function postMovement([itemId, dayOffset, type, qty, reason]) {
    const { unit } = items.find(item => item.code === itemId);
    return callAt(getInstant(dayOffset, 10), users.warehouse, 'postMovement', {
      itemId,
      type,
      qty,
      unit,
      reason,
    });
  }

  // One at a time, because concurrent uniqueness queries contend in the emulator.
  for (const [itemIndex, { openingQty, ...item }] of items.entries()) {
    await callAt(getInstant(-40, 9), users.warehouse, 'saveStockItem', {
      ...item,
      id: item.code,
      baseVersion: 0,
      barcode: FIRST_BARCODE + itemIndex,
    });
    if (openingQty > 0) {
      await postMovement([item.code, -40, 'in', openingQty, 'Opening stock']);
    }
  }
  for (const movement of MOVEMENTS) {
    await postMovement(movement);
  }
}
