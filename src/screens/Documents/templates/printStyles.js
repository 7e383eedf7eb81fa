import { COLORS_BY_SCHEME } from '../../../theme/colors.js';
import { html } from './html.js';

const { textPrimary, textSecondary, inputBorder, criticalText } =
  COLORS_BY_SCHEME.light;

// Layout uses tables and borders only: old WebViews paginate flexbox badly and omit backgrounds.
export const PRINT_STYLES = html`<style>
  @page {
    size: A4;
    margin: 14mm;
  }
  body {
    margin: 0;
    color: ${textPrimary};
    font:
      10pt/1.35 'Helvetica Neue',
      Roboto,
      'Noto Sans',
      sans-serif;
    word-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  section + section {
    page-break-before: always;
  }
  h1,
  h2,
  p {
    margin: 0;
  }
  h1,
  .company {
    font-size: 15pt;
    font-weight: bold;
  }
  h2 {
    margin-top: 14pt;
    font-size: 11pt;
    page-break-after: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr,
  .unbroken {
    page-break-inside: avoid;
  }
  th,
  td {
    padding: 0;
    text-align: left;
    vertical-align: top;
  }
  .right {
    text-align: right;
  }
  .secondary {
    color: ${textSecondary};
    font-size: 8.5pt;
    font-weight: normal;
  }
  .critical {
    color: ${criticalText};
  }
  .letterhead td {
    padding-bottom: 8pt;
    border-bottom: 1.5pt solid;
  }
  .banner {
    margin-top: 10pt;
    padding: 6pt;
    border: 1.5pt dashed;
    font-weight: bold;
    text-align: center;
  }
  .fields td {
    padding-right: 12pt;
  }
  .fields .secondary {
    margin-top: 7pt;
  }
  .grid {
    margin-top: 8pt;
    font-variant-numeric: tabular-nums;
  }
  .grid th,
  .grid td {
    padding: 4pt;
    border-bottom: 0.5pt solid ${inputBorder};
  }
  .grid th {
    border-bottom: 1pt solid ${textPrimary};
    font-size: 9pt;
  }
  .totals {
    font-weight: bold;
  }

  .signatures td {
    padding: 50pt 18pt 0 0;
  }
  .signatures .line {
    padding-top: 3pt;
    border-top: 0.75pt solid;
  }
  .footnote {
    margin-top: 14pt;
    text-align: center;
  }
  .photos td {
    padding: 8pt 4pt 0;
    text-align: center;
  }
  .photos img {
    max-width: 100%;
    max-height: 72mm;
  }
  .photos .missing {
    padding: 20mm 6mm;
    border: 0.75pt dashed ${inputBorder};
  }
</style>`;
