import { useDeferredValue, useMemo, useState } from 'react';

/** `searchRecords` comes from createSearchIndex. The query is cleared when `resetKey` changes. */
export function useSearch(records, searchRecords, resetKey) {
  const [query, setQuery] = useState('');
  const [previousResetKey, setPreviousResetKey] = useState(resetKey);
  if (resetKey !== previousResetKey) {
    setPreviousResetKey(resetKey);
    setQuery('');
  }
  const deferredQuery = useDeferredValue(query);
  const results = useMemo(
    () => searchRecords(records, deferredQuery),
    [searchRecords, records, deferredQuery],
  );
  return { query, setQuery, results };
}
