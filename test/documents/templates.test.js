import { html } from '../../src/screens/Documents/templates/html.js';
import { renderChallan } from '../../src/screens/Documents/templates/renderChallan.js';
import { renderPackingList } from '../../src/screens/Documents/templates/renderPackingList.js';
import { renderQcReport } from '../../src/screens/Documents/templates/renderQcReport.js';
import {
  createPrintedChallan,
  createPrintedExport,
  createPrintedLine,
} from '../support/printFixtures.js';

function extractText(markup) {
  return markup
    .split('<body>')[1]
    .replace(/<[^>]*>/g, ' ')
    .replace(/\s+/g, ' ');
}

const getChallanText = fields =>
  extractText(renderChallan(createPrintedChallan(fields)));
const getPackingListText = fields =>
  extractText(renderPackingList(createPrintedExport(fields)));
const getQcReportText = fields =>
  extractText(renderQcReport(createPrintedExport(fields)));

describe('html', () => {
  test('escapes a value once, however deeply it is nested', () => {
    expect(html`<p>${[html`<b>${'"A" & <B>'}</b>`]}</p>`.markup).toBe(
      '<p><b>&quot;A&quot; &amp; &lt;B&gt;</b></p>',
    );
  });

  test('renders 0, and nothing for null, undefined and false', () => {
    expect(html`${[0, null, undefined, false]}`.markup).toBe('0');
  });
});

test.each([
  ['challan', getChallanText],
  ['packing list', getPackingListText],
  ['QC report', getQcReportText],
])('the %s prints markup in a customer name as text', (_, getText) => {
  expect(getText({ customerName: '<b>A & B</b>' })).toContain(
    'Customer &lt;b&gt;A &amp; B&lt;/b&gt;',
  );
});

describe('renderChallan', () => {
  test('has a customer, a transport and an office copy', () => {
    expect(getChallanText().match(/Delivery challan \w+ copy/g)).toEqual([
      'Delivery challan Customer copy',
      'Delivery challan Transport copy',
      'Delivery challan Office copy',
    ]);
  });

  test.each([
    'Buckram Interlinings Ltd Plot 27, Tongi, Gazipur',
    'Challan number CH-2027-00042',
    'Delivery address Plot 14, Konabari Customer reference PO-4810',
    'Vehicle DM 11-4821 Driver Jamal Uddin',
    '1 Woven fusible WV-100 · 112 cm · White 3,000 m 2,400 m',
    'Received by Name, signature and date',
    'Not a tax invoice',
  ])('prints "%s"', expectedText => {
    expect(getChallanText()).toContain(expectedText);
  });

  test('prints the dispatch time in the time zone stored on the challan', () => {
    expect(
      getChallanText({ dispatchedAt: '2026-12-31T18:30:00.000Z' }),
    ).toContain('Date 1 January 2027, 00:30');
  });

  test('totals each unit separately, including a line that was not sent', () => {
    const text = getChallanText({
      lines: [
        createPrintedLine({ requestedQty: '0.100', qty: '0.100' }),
        createPrintedLine({
          unit: 'yd',
          requestedQty: '50.000',
          qty: '40.000',
        }),
      ],
      omittedLines: [
        createPrintedLine({ requestedQty: '0.200', qty: '0.000' }),
      ],
    });

    expect(text).toContain(
      'Total in metres 0.3 m 0.1 m Total in yards 50 yd 40 yd',
    );
  });

  test('marks every copy of a draft', () => {
    const text = getChallanText({
      status: 'draft',
      number: null,
      dispatchedAt: null,
    });

    expect(text.match(/DRAFT/g)).toHaveLength(3);
  });

  test('does not mark a dispatched challan as a draft', () => {
    expect(getChallanText()).not.toMatch(/draft/i);
  });
});

describe('renderPackingList', () => {
  test('prints the destination by name and the planned date', () => {
    expect(getPackingListText()).toContain(
      'Destination Sri Lanka Shipment date 10 March 2027',
    );
  });

  test('prints the actual date of a shipped export', () => {
    const exportOrder = {
      status: 'shipped',
      shippedAt: '2027-03-11T19:00:00.000Z',
    };

    expect(getPackingListText({ exportOrder })).toContain(
      'Shipment date 12 March 2027',
    );
  });

  test.each([
    [{ status: 'qc_pending' }, true],
    [{ status: 'qc_passed', isArchived: true }, true],
    [{ status: 'qc_passed' }, false],
  ])('marks the export %j as a draft: %s', (exportOrder, isExpectedDraft) => {
    expect(getPackingListText({ exportOrder }).includes('DRAFT')).toBe(
      isExpectedDraft,
    );
  });
});

describe('renderQcReport', () => {
  test('prints each check with its reading, and the overall result', () => {
    const checks = [
      { name: 'width', pass: true, value: '112' },
      { name: 'bonding_strength', pass: false, value: '6' },
    ];

    expect(getQcReportText({ qcRecord: { result: 'fail', checks } })).toContain(
      'Width 112 cm Pass Bonding strength 6 N/50 mm Fail Overall result Fail',
    );
  });

  test.each([
    ['NOT APPROVED', { approvedBy: null, reviewedAt: null }],
    [
      'REJECTED: Wrong lot',
      { approvedBy: null, rejectedBy: 'manager-1', rejectReason: 'Wrong lot' },
    ],
    ['SUPERSEDED', { id: 'qc-0' }],
  ])(
    'marks a pass that does not clear the export with "%s"',
    (expectedText, qcRecord) => {
      expect(getQcReportText({ qcRecord })).toContain(expectedText);
    },
  );

  test('names the photo that could not be loaded', () => {
    expect(
      getQcReportText({ photoDataUris: ['data:image/png;base64,AA==', null] }),
    ).toContain(
      'Photo 1 of 2 This photo could not be loaded when the report was made. Photo 2 of 2',
    );
  });
});
