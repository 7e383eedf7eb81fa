import { i18n } from '../../../i18n/index.js';
import { html } from './html.js';
import { PRINT_STYLES } from './printStyles.js';

export const PRINTED_DATE_PATTERN = 'D MMMM YYYY';
export const PRINTED_INSTANT_PATTERN = 'D MMMM YYYY, HH:mm';

function renderMultilineText(text) {
  return text?.split('\n').map(line => html`<p>${line}</p>`);
}

/** Returns the HTML text of an A4 document in which each of `sections` starts a page. */
export function renderDocument({ title, sections }) {
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${sections.map(section => html`<section>${section}</section>`)}
      </body>
    </html>`.markup;
}

/** `banner` is a warning across the page, such as the mark of a draft. */
export function renderLetterhead({ company, title, subtitle, banner }) {
  return html`<table class="letterhead">
      <tr>
        <td style="width: 60%">
          <p class="company">${company.name}</p>
          ${renderMultilineText(company.address)}
        </td>
        <td class="right">
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </td>
      </tr>
    </table>
    ${banner && html`<p class="banner critical">${banner}</p>`}`;
}

function renderField([label, value]) {
  return (
    value &&
    html`<p class="secondary">${label}</p>
      ${renderMultilineText(value)}`
  );
}

/** Each of `columns` is a list of `[label, value]`. A field without a value is omitted. */
export function renderFieldColumns(...columns) {
  return html`<table class="fields">
    <tr>
      ${columns.map(fields => html`<td>${fields.map(renderField)}</td>`)}
    </tr>
  </table>`;
}

export function renderSignatures(labels, footnote) {
  const cells = labels.map(
    label =>
      html`<td>
        <p class="line">${label}</p>
        <p class="secondary">${i18n.t('documents.signatureHint')}</p>
      </td>`,
  );
  return html`<div class="unbroken">
    <table class="signatures">
      <tr>
        ${cells}
      </tr>
    </table>
    <p class="footnote">${footnote}</p>
  </div>`;
}
