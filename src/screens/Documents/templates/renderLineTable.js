import { formatQuantity } from '#domain/numberFormat.js';
import { sumQuantities } from '#domain/quantity.js';
import { i18n } from '../../../i18n/index.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import { html } from './html.js';

const { t } = i18n;

function renderQuantityCells(lines, quantityColumns) {
  return quantityColumns.map(({ field }) => {
    const qty = sumQuantities(lines.map(line => line[field]));
    return html`<td class="right">${formatQuantity(qty, lines[0].unit)}</td>`;
  });
}

function renderLineRows(lines, quantityColumns) {
  return lines.map((line, lineIndex) => {
    const { code, description, widthCm, colour } = line;
    const details = joinDetails(code, t('stock.width', { widthCm }), colour);
    return html`<tr>
      <td>${lineIndex + 1}</td>
      <td>
        <p>${description}</p>
        <p class="secondary">${details}</p>
      </td>
      ${renderQuantityCells([line], quantityColumns)}
    </tr>`;
  });
}

function renderTotalRows(lines, quantityColumns) {
  return [...new Set(lines.map(line => line.unit))].map(unit => {
    const unitLines = lines.filter(line => line.unit === unit);
    return html`<tr>
      <td></td>
      <td>${t(`documents.totals.${unit}`)}</td>
      ${renderQuantityCells(unitLines, quantityColumns)}
    </tr>`;
  });
}

/**
 * Renders `lines`, which have their item details, with a total for each unit. A quantity column
 * is `{ label, field }`. `caption` is in the table head, so it identifies a continuation page.
 */
export function renderLineTable({
  caption,
  lines,
  quantityColumns = [{ label: t('fields.qty'), field: 'qty' }],
}) {
  return html`<table class="grid">
    <colgroup>
      <col style="width: 6%" />
      <col />
      ${quantityColumns.map(() => html`<col style="width: 21%" />`)}
    </colgroup>
    <thead>
      <tr>
        <td class="secondary right" colspan="${quantityColumns.length + 2}">
          ${caption}
        </td>
      </tr>
      <tr>
        <th>${t('documents.lineNumber')}</th>
        <th>${t('stock.item')}</th>
        ${quantityColumns.map(({ label }) => html`<th class="right">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${renderLineRows(lines, quantityColumns)}
    </tbody>
    <tbody class="totals unbroken">
      ${renderTotalRows(lines, quantityColumns)}
    </tbody>
  </table>`;
}
