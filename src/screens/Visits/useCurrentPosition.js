import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useServices } from '../../hooks/useServices.js';

/**
 * Reads the phone's position: at mount if `isImmediate`, and on `requestPosition()`, which joins a
 * running request. A position is the location service's answer with its `requestedAt` instant.
 */
export function useCurrentPosition({ isImmediate }) {
  const { location } = useServices();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['currentPosition', useId()],
    async queryFn() {
      const requestedAt = new Date().toISOString();
      return { ...(await location.getCurrentPosition()), requestedAt };
    },
    enabled: isImmediate,
    gcTime: 0,
  });

  async function requestPosition() {
    const result = await refetch({ cancelRefetch: false, throwOnError: true });
    return result.data;
  }

  return {
    position: isFetching ? undefined : data,
    isLocating: isFetching,
    requestPosition,
  };
}
