import { i18n } from '../i18n/index.js';

/** Adds the check's unit to its reading, which is free text and may already end in a unit or remark. */
export function formatQcReading({ name, value }) {
  return /\d$/.test(value)
    ? i18n.t(`qc.checks.${name}.reading`, { value })
    : value;
}
