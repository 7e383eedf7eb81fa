import { createEvent } from '../../domain/events.js';
import { getDerivedRequestFields } from '../../domain/requests.js';

export function getRequestPaths({ requestId }) {
  return [`deliveryRequests/${requestId}`];
}

/**
 * Writes `changes` with the derived fields. A new event of `eventType` replaces an earlier one,
 * so rescheduling does not grow the document.
 */
export function writeRequest(context, request, changes, eventType) {
  const events = eventType
    ? [
        ...request.events.filter(event => event.type !== eventType),
        createEvent(eventType, context),
      ]
    : request.events;
  return context.transaction.writeDocument('deliveryRequests', request.id, {
    ...changes,
    ...getDerivedRequestFields({ ...request, ...changes }),
    events,
  });
}
