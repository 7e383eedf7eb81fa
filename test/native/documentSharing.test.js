import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { documentSharing } from '../../src/services/native/documentSharing.js';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

function shareChallan() {
  return documentSharing.sharePdf({
    html: '<p>Challan</p>',
    fileName: 'Draft challan',
  });
}

beforeEach(() => {
  generatePDF.mockResolvedValue({ filePath: '/cache/Draft challan.pdf' });
  Share.open.mockResolvedValue({ success: true });
});

test('is shared when the user picks an app', async () => {
  expect(await shareChallan()).toEqual({ status: 'shared' });
});

test('renders the document on white A4 pages', async () => {
  await shareChallan();
  expect(generatePDF).toHaveBeenLastCalledWith(
    expect.objectContaining({
      html: '<p>Challan</p>',
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
    }),
  );
});

test('passes the PDF to the share sheet as a file URL', async () => {
  await shareChallan();
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/Draft%20challan.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('is cancelled when the user closes the share sheet', async () => {
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect(await shareChallan()).toEqual({ status: 'cancelled' });
});

test('rejects when the PDF cannot be written', async () => {
  generatePDF.mockRejectedValue(new Error('PDF_WRITE_FAILED'));
  await expect(shareChallan()).rejects.toThrow('PDF_WRITE_FAILED');
});
