import { formatInstantInZone } from '#domain/time.js';
import { i18n } from '../../../i18n/index.js';
import { getCountryName } from '../../../utils/countryNames.js';
import { formatQcReading } from '../../../utils/formatQcReading.js';
import { joinDetails } from '../../../utils/joinDetails.js';
import { html } from './html.js';
import {
  PRINTED_INSTANT_PATTERN,
  renderDocument,
  renderFieldColumns,
  renderLetterhead,
  renderSignatures,
} from './layout.js';
import { renderLineTable } from './renderLineTable.js';

const { t } = i18n;

// A pass must not read as a clearance unless it is the approved, latest record of its export.
function getBanner(qcRecord, exportOrder) {
  if (qcRecord.rejectedBy) {
    return t('documents.qc.rejected', { reason: qcRecord.rejectReason });
  }
  if (!qcRecord.syncStatus && exportOrder.latestQcRecordId !== qcRecord.id) {
    return t('documents.qc.superseded');
  }
  return (
    qcRecord.result === 'pass' &&
    !qcRecord.approvedBy &&
    t('documents.qc.unapproved')
  );
}

function renderResultCell(isPass) {
  return isPass
    ? html`<td class="right">${t('documents.qc.pass')}</td>`
    : html`<td class="right critical"><b>${t('documents.qc.fail')}</b></td>`;
}

function renderChecks({ checks, result }) {
  const rows = checks.map(
    ({ name, value, pass }) =>
      html`<tr>
        <td>${t(`qc.checks.${name}.label`)}</td>
        <td>${formatQcReading({ name, value })}</td>
        ${renderResultCell(pass)}
      </tr>`,
  );
  return html`<h2>${t('documents.qc.results')}</h2>
    <table class="grid">
      <tr>
        <th>${t('documents.qc.check')}</th>
        <th style="width: 50%">${t('documents.qc.reading')}</th>
        <th class="right">${t('documents.qc.result')}</th>
      </tr>
      ${rows}
      <tr class="totals">
        <td colspan="2">${t('documents.qc.overallResult')}</td>
        ${renderResultCell(result === 'pass')}
      </tr>
    </table>`;
}

function renderPhotoCell(dataUri, photoIndex, dataUris) {
  const caption = t('documents.qc.photoCaption', {
    number: photoIndex + 1,
    total: dataUris.length,
  });
  const photo = dataUri
    ? html`<img src="${dataUri}" alt="${caption}" />`
    : html`<p class="missing">${t('documents.qc.photoMissing')}</p>`;
  return html`<td>
    ${photo}
    <p class="secondary">${caption}</p>
  </td>`;
}

function renderPhotos(photoDataUris, exportNumber) {
  const cells = photoDataUris.map(renderPhotoCell);
  const rows = Array.from(
    { length: Math.ceil(cells.length / 2) },
    (_, rowIndex) =>
      html`<tr>
        ${cells.slice(rowIndex * 2, rowIndex * 2 + 2)}
      </tr>`,
  );
  return html`<h2>${joinDetails(t('documents.qc.photos'), exportNumber)}</h2>
    <table class="photos">
      ${rows}
    </table>`;
}

/**
 * `lines` are the inspected lines with their item details. `photoDataUris` has null for a photo
 * that could not be loaded.
 */
export function renderQcReport({
  exportOrder,
  qcRecord,
  company,
  customerName,
  lines,
  inspectorName,
  reviewerName,
  photoDataUris,
}) {
  const { number } = exportOrder;
  const { reviewedAt, approvedBy } = qcRecord;
  const title = t('documents.qc.title');
  const formatInstant = instant =>
    formatInstantInZone(instant, company.timeZone, PRINTED_INSTANT_PATTERN);
  const reviewFields = reviewedAt
    ? [
        [
          t(approvedBy ? 'documents.qc.reviewedBy' : 'documents.qc.rejectedBy'),
          reviewerName,
        ],
        [t('documents.qc.reviewedOn'), formatInstant(reviewedAt)],
      ]
    : [[t('documents.qc.reviewedBy'), t('documents.qc.notReviewed')]];
  const report = [
    renderLetterhead({
      company,
      title,
      subtitle: number,
      banner: getBanner(qcRecord, exportOrder),
    }),
    renderFieldColumns(
      [
        [t('fields.customerId'), customerName],
        [t('documents.destination'), getCountryName(exportOrder.destination)],
      ],
      [
        [t('documents.qc.inspectedBy'), inspectorName],
        [t('documents.qc.inspectedOn'), formatInstant(qcRecord.at)],
      ],
      reviewFields,
    ),
    renderChecks(qcRecord),
    renderLineTable({
      caption: joinDetails(number, t('documents.qc.inspectedItems')),
      lines,
    }),
    renderSignatures([
      t('documents.qc.inspectedBy'),
      t('documents.qc.reviewedBy'),
    ]),
  ];
  return renderDocument({
    title: joinDetails(title, number),
    sections:
      photoDataUris.length > 0
        ? [report, renderPhotos(photoDataUris, number)]
        : [report],
  });
}
