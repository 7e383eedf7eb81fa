import { useEffect, useEffectEvent, useMemo } from 'react';
import { getBalanceTrend } from '#domain/balanceTrend.js';
import { useCalendar } from '../../hooks/useCalendar.js';
import { useMovements } from './stockMovements.js';
import { useIsOnline } from './syncStatus.js';

/** Returns the fields of getBalanceTrend, and pages the ledger until the trend is complete. */
export function useBalanceTrend({ id, movementCount }) {
  const { today, timeZone } = useCalendar();
  const isOnline = useIsOnline();
  const { movements, error, reloadMovements, pagination } = useMovements(id);
  const trend = useMemo(
    () => getBalanceTrend({ movements, movementCount, today, timeZone }),
    [movements, movementCount, today, timeZone],
  );

  const isNextPageNeeded = trend.needsOlderMovements && pagination.hasMore;
  const loadNextPage = useEffectEvent(() => pagination.loadMore());
  useEffect(() => {
    if (isNextPageNeeded && isOnline) {
      loadNextPage();
    }
  }, [isNextPageNeeded, isOnline, movements]);

  return {
    ...trend,
    error: isNextPageNeeded ? pagination.error : error,
    reloadTrend: isNextPageNeeded ? pagination.loadMore : reloadMovements,
  };
}
