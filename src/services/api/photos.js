import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices.js';

/** The source holds an ID token, so it is not kept after its image unmounts. */
export function useImageSource(url) {
  const { mediaStore } = useServices();
  const {
    data: source,
    error,
    refetch,
  } = useQuery({
    queryKey: ['imageSource', url],
    queryFn: () => mediaStore.getImageSource(url),
    gcTime: 0,
  });
  return { source, error, reloadSource: refetch };
}
