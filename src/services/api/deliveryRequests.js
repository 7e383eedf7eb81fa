import { getNewRequestFields } from '#domain/requests.js';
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

/** An operation with `getLocalChanges(payload)` is queueable; one without it needs a connection. */
function useRequestOperation(callableName, getLocalChanges) {
  return useOperation((payload, context) => ({
    method: 'call',
    path: callableName,
    body: payload,
    documentPath: `deliveryRequests/${payload.requestId}`,
    localChanges: getLocalChanges?.(payload) ?? null,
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
  return useRequestOperation('submitRequest', () => ({ status: 'submitted' }));
}

export function useCancelRequest() {
  return useRequestOperation('cancelRequest', () => ({ status: 'cancelled' }));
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
  return useRequestOperation('scheduleRequest', ({ slotStart, vehicle }) => ({
    status: 'scheduled',
    slotStart,
    vehicle,
  }));
}

export function useUnscheduleRequest() {
  return useRequestOperation('unscheduleRequest', () => ({
    status: 'approved',
    slotStart: null,
    vehicle: null,
  }));
}
