import { IMPORTERS } from '../../functions/src/erp/import/importers.js';
import { importRows } from '../../functions/src/erp/import/importRows.js';
import { adminServices, readCollection } from './backend.js';

export const ITEM_ROW = {
  code: 'WV-100',
  description: 'Woven fusible',
  widthCm: 112,
  colour: 'White',
  unit: 'm',
  reorderLevel: '50',
};

export const PARTNER_ROW = {
  externalId: 'C-1',
  type: 'customer',
  name: 'Delta Garments',
  country: 'BD',
};

export const MOVEMENT_ROW = {
  externalId: 'GRN-1',
  itemCode: 'WV-100',
  type: 'in',
  qty: '100',
  reason: 'Opening stock',
};

export function createContext(now = new Date().toISOString()) {
  return { ...adminServices, now };
}

/** Imports rows of `kind` in this process, numbered from 1, and returns the summary. */
export function runImport(kind, cellsOfRows, { now, isDryRun } = {}) {
  const rows = cellsOfRows.map((cells, rowIndex) => ({
    rowNumber: rowIndex + 1,
    cells,
    fieldIssues: [],
  }));
  return importRows(createContext(now), IMPORTERS[kind], rows, { isDryRun });
}

/** Returns every document of the database by collection. */
export async function readDatabase() {
  const collections = await adminServices.database.listCollections();
  const entries = collections.map(async ({ id }) => [
    id,
    await readCollection(id),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
