import {
  getNewRequestFields,
  REQUEST_SOURCE_STATUSES,
} from '#domain/requests.js';
import { joinDetails } from '../../utils/joinDetails.js';
import { useOperation } from './operations.js';

/** Names a request, challan or export under Pending changes. */
export function getOrderTitle({ customerId, number }, { getCachedDocument }) {
  return joinDetails(getCachedDocument('partners', customerId)?.name, number);
}

export function useSaveRequest() {
  return useOperation((payload, context) => {
    const { id, baseVersion, ...content } = payload;
    const isNew = baseVersion === 0;
    return {
      method: 'call',
      path: 'saveRequest',
      body: payload,
      documentPath: `deliveryRequests/${id}`,
      referencedPaths: [
        `partners/${content.customerId}`,
        ...content.lines.map(line => `stockItems/${line.itemId}`),
      ],
      localChanges: isNew
        ? { ...getNewRequestFields(context), ...content }
        : content,
      sourceStatuses: REQUEST_SOURCE_STATUSES.edit,
      summary: {
        title: getOrderTitle(content, context),
        description: context.t(
          isNew ? 'requests.newRequest' : 'requests.operations.saveRequest',
        ),
      },
      isQueueable: true,
    };
  });
}

/** An operation with `transition` and `getLocalChanges(payload)` is queueable; any other needs a connection. */
function useRequestOperation(callableName, transition, getLocalChanges) {
  return useOperation((payload, context) => ({
    method: 'call',
    path: callableName,
    body: payload,
    documentPath: `deliveryRequests/${payload.requestId}`,
    localChanges: getLocalChanges?.(payload) ?? null,
    sourceStatuses: REQUEST_SOURCE_STATUSES[transition],
    summary: {
      title: getOrderTitle(
        context.getCachedDocument('deliveryRequests', payload.requestId),
        context,
      ),
      description: context.t(`requests.operations.${callableName}`),
    },
    isQueueable: Boolean(getLocalChanges),
  }));
}

export function useSubmitRequest() {
  return useRequestOperation('submitRequest', 'submit', () => ({
    status: 'submitted',
  }));
}

export function useCancelRequest() {
  return useRequestOperation('cancelRequest', 'cancel', () => ({
    status: 'cancelled',
  }));
}

export function useApproveRequest() {
  return useRequestOperation('approveRequest');
}

export function useRejectRequest() {
  return useRequestOperation('rejectRequest');
}

export function useCreateBackorderRequest() {
  return useRequestOperation('createBackorderRequest');
}

export function useScheduleRequest() {
  return useRequestOperation(
    'scheduleRequest',
    'schedule',
    ({ slotStart, vehicle }) => ({
      status: 'scheduled',
      slotStart,
      vehicle,
    }),
  );
}

export function useUnscheduleRequest() {
  return useRequestOperation('unscheduleRequest', 'unschedule', () => ({
    status: 'approved',
    slotStart: null,
    vehicle: null,
  }));
}
