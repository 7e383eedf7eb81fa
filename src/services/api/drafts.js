import { useQuery } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';
import { createMutex } from '../../utils/createMutex.js';
import { useCurrentUser, useUserData } from './session.js';

// An earlier storage write must not complete after a later one.
const runExclusively = createMutex();

/**
 * The user's unsaved input of one `kind`, by id. It survives a restart and a logout.
 * `setDraft(id, draft)` stores a JSON value, or deletes the draft if it is undefined.
 * After a `storageError` the drafts are still in memory.
 */
export function useDrafts(kind) {
  const { storage } = useServices();
  const { queryClient } = useUserData();
  const storageKey = `drafts/${useCurrentUser().id}/${kind}`;
  const [writeError, setWriteError] = useState(null);
  const {
    data: draftsById = {},
    isPending,
    error: readError,
  } = useQuery({
    queryKey: [storageKey],
    queryFn: async () =>
      JSON.parse((await storage.getItem(storageKey)) ?? '{}'),
  });

  const setDraft = useCallback(
    (id, draft) => {
      const json = JSON.stringify({
        ...queryClient.getQueryData([storageKey]),
        [id]: draft,
      });
      queryClient.setQueryData([storageKey], JSON.parse(json));
      runExclusively(() => storage.setItem(storageKey, json)).then(
        () => setWriteError(null),
        setWriteError,
      );
    },
    [queryClient, storage, storageKey],
  );

  return {
    draftsById,
    isLoading: isPending,
    storageError: readError ?? writeError,
    // Reads the current value, for callbacks that outlive their render.
    getDraft: id => queryClient.getQueryData([storageKey])?.[id],
    setDraft,
  };
}
