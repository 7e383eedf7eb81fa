// The deployed functions. Installed phones and the company ERP depend on these names.
import { defineInt } from 'firebase-functions/params';
import * as operations from './src/callableOperations.js';
import { handleMediaRequest as mediaHandler } from './src/media/handleMediaRequest.js';
import {
  createCallableFunction,
  createHttpFunction,
  createScheduledFunction,
} from './src/platform/cloudFunctions.js';
import * as jobs from './src/scheduledJobs.js';

// Stock
export const postMovement = createCallableFunction(operations.postMovement);
export const saveStockItem = createCallableFunction(operations.saveStockItem);

// Delivery requests and challans
export const saveRequest = createCallableFunction(operations.saveRequest);
export const submitRequest = createCallableFunction(operations.submitRequest);
export const cancelRequest = createCallableFunction(operations.cancelRequest);
export const approveRequest = createCallableFunction(operations.approveRequest);
export const rejectRequest = createCallableFunction(operations.rejectRequest);
export const scheduleRequest = createCallableFunction(
  operations.scheduleRequest,
);
export const unscheduleRequest = createCallableFunction(
  operations.unscheduleRequest,
);
export const createBackorderRequest = createCallableFunction(
  operations.createBackorderRequest,
);
export const saveChallan = createCallableFunction(operations.saveChallan);
export const dispatchChallan = createCallableFunction(
  operations.dispatchChallan,
);
export const confirmDelivery = createCallableFunction(
  operations.confirmDelivery,
);
export const recordReturn = createCallableFunction(operations.recordReturn);

// Exports and QC
export const saveExport = createCallableFunction(operations.saveExport);
export const submitExport = createCallableFunction(operations.submitExport);
export const archiveExport = createCallableFunction(operations.archiveExport);
export const shipExport = createCallableFunction(operations.shipExport);
export const createQcRecord = createCallableFunction(operations.createQcRecord);
export const attachQcPhotos = createCallableFunction(operations.attachQcPhotos);
export const approveQc = createCallableFunction(operations.approveQc);
export const rejectQc = createCallableFunction(operations.rejectQc);

// Partners and visits
export const deletePartner = createCallableFunction(operations.deletePartner);
export const transferPartner = createCallableFunction(
  operations.transferPartner,
);
export const checkInVisit = createCallableFunction(operations.checkInVisit);
export const replanVisit = createCallableFunction(operations.replanVisit);

// Administration
export const setMinVersion = createCallableFunction(operations.setMinVersion);
export const setRole = createCallableFunction(operations.setRole);

// HTTP. Requests carry a bearer token and no cookie, so CORS grants no ambient access.
export const handleMediaRequest = createHttpFunction(mediaHandler, {
  cors: true,
  memory: '512MiB',
});

const feedDelaySeconds = defineInt('ERP_FEED_DELAY_SECONDS', {
  default: 300,
  description:
    'The age at which a change enters the ERP feed. It must exceed the longest transaction.',
});

export const handleErpRequest = createHttpFunction(
  async (context, request, response) => {
    // Every function loads this module, so the CSV and encoding libraries are imported on first
    // use to keep them out of the callables' cold starts.
    const erp = await import('./src/erp/handleErpRequest.js');
    await erp.handleErpRequest(
      { ...context, feedDelaySeconds: feedDelaySeconds.value() },
      request,
      response,
    );
  },
  { memory: '512MiB', timeoutSeconds: 120 },
);

// Scheduled
export const recountDecisionPoints = createScheduledFunction(
  jobs.recountAllDecisionPoints,
);
export const markMissedVisits = createScheduledFunction(jobs.markMissedVisits);
