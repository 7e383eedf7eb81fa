import { randomUUID } from 'node:crypto';
import * as operations from '../functions/src/callableOperations.js';
import { runOperation } from '../functions/src/operations/runOperation.js';

/** Runs callable `name` as `user` in this process, through the deployed wrapper, at time `now`. */
export function callHandler(
  adminServices,
  user,
  name,
  payload,
  now = new Date().toISOString(),
) {
  return runOperation(
    operations[name],
    { ...adminServices, now, caller: user },
    { operationId: randomUUID(), ...payload },
  );
}
