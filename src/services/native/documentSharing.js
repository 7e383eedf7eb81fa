import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { COLORS_BY_SCHEME } from '../../theme/colors.js';

const PAGE_OPTIONS = {
  // A4, in points.
  width: 595,
  height: 842,
  // 14 mm on iOS. Android takes its margins from the document's @page rule.
  padding: 40,
  // iOS would otherwise print on beige and omit CSS backgrounds.
  bgColor: COLORS_BY_SCHEME.light.surface,
  shouldPrintBackgrounds: true,
};

export const documentSharing = {
  async sharePdf({ html, fileName }) {
    // Without `directory` the file goes to the app's cache, which the share provider can read.
    const { filePath } = await generatePDF({ html, fileName, ...PAGE_OPTIONS });
    const { success } = await Share.open({
      url: `file://${encodeURI(filePath)}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
    return { status: success ? 'shared' : 'cancelled' };
  },
};
