const COMPANY = {
  name: 'Buckram Interlinings Ltd',
  address: 'Plot 27, Tongi, Gazipur',
  timeZone: 'Asia/Dhaka',
};

export function createPrintedLine(fields) {
  return {
    code: 'WV-100',
    description: 'Woven fusible',
    widthCm: 112,
    colour: 'White',
    unit: 'm',
    requestedQty: '3000.000',
    qty: '2400.000',
    ...fields,
  };
}

export function createPrintedChallan(fields) {
  return {
    company: COMPANY,
    status: 'dispatched',
    number: 'CH-2027-00042',
    requestNumber: 'DR-2027-00109',
    createdAt: '2027-01-12T02:00:00.000Z',
    dispatchedAt: '2027-01-12T18:30:00.000Z',
    customerName: 'Delta Garments',
    address: 'Plot 14, Konabari',
    customerReference: 'PO-4810',
    vehicle: 'DM 11-4821',
    driver: 'Jamal Uddin',
    lines: [createPrintedLine()],
    omittedLines: [],
    ...fields,
  };
}

/** Returns the input of renderPackingList and renderQcReport for an export that passed QC. */
export function createPrintedExport({ exportOrder, qcRecord, ...fields } = {}) {
  return {
    company: COMPANY,
    customerName: 'Lanka Shirtmakers',
    lines: [createPrintedLine()],
    inspectorName: 'Rafiq Islam',
    reviewerName: 'Farhana Rahman',
    photoDataUris: [],
    exportOrder: {
      number: 'EX-2027-00007',
      status: 'qc_passed',
      destination: 'LK',
      shipDate: '2027-03-10',
      shippedAt: null,
      isArchived: false,
      latestQcRecordId: 'qc-1',
      ...exportOrder,
    },
    qcRecord: {
      id: 'qc-1',
      at: '2027-03-08T04:00:00.000Z',
      result: 'pass',
      approvedBy: 'manager-1',
      rejectedBy: null,
      reviewedAt: '2027-03-08T09:00:00.000Z',
      checks: [
        { name: 'shade', pass: true, value: null },
        { name: 'width', pass: true, value: '112.4' },
        { name: 'bonding_strength', pass: true, value: '14' },
        { name: 'shrinkage', pass: true, value: '0.8' },
      ],
      ...qcRecord,
    },
    ...fields,
  };
}
