import * as logger from 'firebase-functions/logger';
import { runDocumentTransaction } from '../operations/DocumentTransaction.js';

// Every phone listens to appConfig, so each write of the exchange time costs a read per phone.
const MIN_INTERVAL_AFTER_CHANGE_MS = 60_000;
const MIN_INTERVAL_AFTER_POLL_MS = 15 * 60_000;

async function writeExchangeTime(context, minIntervalMs) {
  // This read takes no lock, so concurrent requests do not contend for the document.
  const snapshot = await context.database.doc('appConfig/erp').get();
  const lastExchangeMs = snapshot.get('lastExchangeAt')?.toMillis() ?? 0;
  if (Date.parse(context.now) - lastExchangeMs < minIntervalMs) {
    return;
  }
  await runDocumentTransaction(context, async transaction => {
    await transaction.upsertDocument('appConfig', 'erp', {
      lastExchangeAt: context.now,
    });
  });
}

/**
 * Stores the time that managers see as the last ERP exchange. A failure is logged and not thrown,
 * because the exchange itself has succeeded.
 */
export async function recordExchange(context, { hasChanges }) {
  try {
    await writeExchangeTime(
      context,
      hasChanges ? MIN_INTERVAL_AFTER_CHANGE_MS : MIN_INTERVAL_AFTER_POLL_MS,
    );
  } catch (error) {
    logger.error('Writing lastExchangeAt to "appConfig/erp" failed.', error);
  }
}
