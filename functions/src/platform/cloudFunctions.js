import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { OperationError } from '../../domain/OperationError.js';
import { runOperation } from '../operations/runOperation.js';
import { createAdminServices } from './adminServices.js';

const region = defineString('FUNCTIONS_REGION', {
  description:
    'The region of every function; the same value as FUNCTIONS_REGION in the app settings.',
});

let adminServices;

// The Admin SDK is connected on the first invocation, because deployment loads this module
// without credentials.
function createHandlerContext() {
  adminServices ??= createAdminServices();
  return {
    database: adminServices.database,
    auth: adminServices.auth,
    now: new Date().toISOString(),
  };
}

function convertToHttpsError(error) {
  if (error instanceof OperationError) {
    return new HttpsError(error.code, error.message, error.details);
  }
  logger.error('Handler threw an unexpected error.', error);
  return new HttpsError('internal', 'Unexpected server error.', {
    reason: 'internal_error',
  });
}

export function createCallableFunction(operation) {
  return onCall({ region }, async request => {
    const caller = request.auth && {
      id: request.auth.uid,
      role: request.auth.token.role,
    };
    try {
      return await runOperation(
        operation,
        { ...createHandlerContext(), caller },
        request.data,
      );
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}

/** `handleRequest(context, request, response)` may throw; the error body is that of a callable. */
export function createHttpFunction(handleRequest, options) {
  return onRequest({ region, ...options }, async (request, response) => {
    try {
      await handleRequest(createHandlerContext(), request, response);
    } catch (error) {
      const httpsError = convertToHttpsError(error);
      response
        .status(httpsError.httpErrorCode.status)
        .json({ error: httpsError.toJSON() });
    }
  });
}

export function createScheduledFunction(runJob) {
  // Cron minutes align with midnight in every time zone.
  return onSchedule({ region, schedule: '*/15 * * * *' }, () =>
    runJob(createHandlerContext()),
  );
}
