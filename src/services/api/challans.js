import { useMemo } from 'react';
import { getNewChallanFields } from '#domain/challans.js';
import { getOrderTitle } from './deliveryRequests.js';
import { useCollection } from './documents.js';
import { useOperation } from './operations.js';

export function useRequestChallans(requestId) {
  const { documents } = useCollection('challans');
  return useMemo(
    () => documents.filter(challan => challan.requestId === requestId),
    [documents, requestId],
  );
}

export function useSaveChallan() {
  return useOperation((payload, context) => {
    const { id, baseVersion, requestId, ...content } = payload;
    const request = context.getCachedDocument('deliveryRequests', requestId);
    const isNew = baseVersion === 0;
    return {
      method: 'call',
      path: 'saveChallan',
      body: payload,
      documentPath: `challans/${id}`,
      localChanges: isNew
        ? { ...getNewChallanFields(context, request), ...content }
        : content,
      summary: {
        title: getOrderTitle(request, context),
        description: context.t(
          isNew ? 'challans.newChallan' : 'challans.operations.saveChallan',
        ),
      },
      sourceStatuses: ['draft'],
      isQueueable: true,
    };
  });
}

function useChallanOperation(callableName) {
  return useOperation((payload, context) => ({
    method: 'call',
    path: callableName,
    body: payload,
    documentPath: `challans/${payload.challanId}`,
    summary: {
      title: getOrderTitle(
        context.getCachedDocument('challans', payload.challanId),
        context,
      ),
      description: context.t(`challans.operations.${callableName}`),
    },
    isQueueable: false,
  }));
}

export function useDispatchChallan() {
  return useChallanOperation('dispatchChallan');
}

export function useConfirmDelivery() {
  return useChallanOperation('confirmDelivery');
}

export function useRecordReturn() {
  return useChallanOperation('recordReturn');
}
