import Decimal from 'decimal.js';
import {
  isPositiveQuantity,
  negateQuantity,
  roundQuantity,
  sumQuantities,
  ZERO_QUANTITY,
} from './quantity.js';
import { getBalanceChange } from './stock.js';
import { addDays, getInstantInZone } from './time.js';

export const TREND_DAY_COUNT = 30;
const USAGE_SIGNIFICANT_DIGIT_COUNT = 3;

function getTrendDays(today, timeZone) {
  return Array.from({ length: TREND_DAY_COUNT }, (_, dayIndex) => {
    const date = addDays(today, dayIndex + 1 - TREND_DAY_COUNT);
    return { date, endTime: getInstantInZone(addDays(date, 1), 0, timeZone) };
  });
}

/** Returns the movements from the item's latest back to the first gap in `sequenceNumber`. */
function getConsecutiveMovements(postedMovements, movementCount) {
  // A page of movements can arrive before the item's own update.
  const latestSequenceNumber = Math.max(
    movementCount,
    postedMovements[0]?.sequenceNumber ?? 0,
  );
  return postedMovements.filter(
    (movement, index) =>
      movement.sequenceNumber === latestSequenceNumber - index,
  );
}

// Usage is what went out, less what customers returned. Adjustments are corrections, not demand.
function getStockCover(movements, dayCount) {
  const usedQty = negateQuantity(
    sumQuantities(
      movements
        .filter(({ type, refType }) => type === 'out' || refType === 'challan')
        .map(getBalanceChange),
    ),
  );
  if (!isPositiveQuantity(usedQty)) {
    return null;
  }
  return {
    dailyUsageQty: roundQuantity(
      Decimal.div(usedQty, dayCount).toSignificantDigits(
        USAGE_SIGNIFICANT_DIGIT_COUNT,
      ),
    ),
    dayCount: Decimal.mul(movements[0].balanceAfter, dayCount)
      .divToInt(usedQty)
      .toNumber(),
  };
}

/**
 * Returns an item's trend from its loaded `movements`, newest first.
 * - `points` has the closing `{ date, balance }` of each of the last TREND_DAY_COUNT days that
 *   `movements` determine. It is empty if the item's latest movement is not among them.
 * - `isComplete` is set when they cover the whole period, and `needsOlderMovements` when the
 *   ledger's next page would extend `points`.
 * - `cover` is `{ dayCount, dailyUsageQty }`, or null without usage or unless `isComplete`.
 */
export function getBalanceTrend({ movements, movementCount, today, timeZone }) {
  const days = getTrendDays(today, timeZone);
  const startTime = getInstantInZone(days[0].date, 0, timeZone);
  const postedMovements = movements.filter(movement => movement.sequenceNumber);
  const consecutiveMovements = getConsecutiveMovements(
    postedMovements,
    movementCount,
  );
  const oldestMovement = consecutiveMovements.at(-1);
  if (!oldestMovement) {
    return {
      points: [],
      isComplete: false,
      needsOlderMovements: false,
      cover: null,
    };
  }

  const isComplete =
    oldestMovement.sequenceNumber === 1 || oldestMovement.at < startTime;
  const observedDays = days.filter(day => day.endTime > oldestMovement.at);
  const recentMovements = consecutiveMovements.filter(
    movement => movement.at >= startTime,
  );
  return {
    points: (isComplete ? days : observedDays).map(({ date, endTime }) => ({
      date,
      balance:
        consecutiveMovements.find(movement => movement.at < endTime)
          ?.balanceAfter ?? ZERO_QUANTITY,
    })),
    isComplete,
    needsOlderMovements:
      !isComplete && oldestMovement === postedMovements.at(-1),
    cover: isComplete
      ? getStockCover(recentMovements, Math.max(observedDays.length, 1))
      : null,
  };
}
