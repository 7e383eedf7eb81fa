import { formatDecimal } from '#domain/numberFormat.js';
import { roundQuantity, ZERO_QUANTITY } from '#domain/quantity.js';

export const CHART_HEIGHT = 140;

const PLOT_TOP = 8;
const PLOT_BOTTOM = 116;
const PLOT_RIGHT_MARGIN = 6;
const LABEL_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 7;
const CAPTION_OFFSET = 10;

/** Rounds `value` up to a multiple of half its power of ten: 2,813 gives 3,000. */
function getAxisMaximum(value) {
  const step = 10 ** Math.floor(Math.log10(value)) / 2;
  return roundQuantity(Math.ceil(value / step) * step);
}

function getDateTicks(points, left, right) {
  const y = PLOT_BOTTOM + LABEL_HEIGHT;
  const middlePoint = points[Math.floor(points.length / 2)];
  return [
    { date: points.at(-1).date, x: right, y, textAnchor: 'end' },
    { date: points[0].date, x: left, y, textAnchor: 'start' },
    { date: middlePoint.date, x: (left + right) / 2, y, textAnchor: 'middle' },
  ].slice(0, points.length);
}

/** Returns the coordinates and SVG paths of a BalanceChart, in which each day is one step. */
export function getChartLayout(points, reorderLevel, width) {
  const balances = points.map(point => Number(point.balance));
  const maxQty = getAxisMaximum(Math.max(...balances, Number(reorderLevel), 1));
  const labelLength = Math.max(
    formatDecimal(maxQty).length,
    formatDecimal(reorderLevel).length,
  );
  const left = (labelLength + 1) * LABEL_CHARACTER_WIDTH;
  const right = width - PLOT_RIGHT_MARGIN;
  const dayWidth = (right - left) / points.length;
  const getY = qty =>
    PLOT_BOTTOM - ((PLOT_BOTTOM - PLOT_TOP) * Number(qty)) / Number(maxQty);

  const firstY = getY(balances[0]);
  const steps = balances.map(
    (balance, dayIndex) =>
      `V${getY(balance)}H${left + dayWidth * (dayIndex + 1)}`,
  );
  const linePath = `M${left} ${firstY}${steps.join('')}`;

  const reorderY = getY(reorderLevel);
  const hasSpaceAbove = reorderY - PLOT_TOP > LABEL_HEIGHT;
  const hasSpaceBelow = PLOT_BOTTOM - reorderY > LABEL_HEIGHT;
  // The caption goes on the side of the reorder line where the balance does not start.
  const isCaptionBelow =
    hasSpaceBelow && (!hasSpaceAbove || firstY <= reorderY);

  return {
    left,
    right,
    linePath,
    areaPath: `${linePath}V${PLOT_BOTTOM}H${left}Z`,
    lastY: getY(balances.at(-1)),
    quantityTicks: [maxQty, ZERO_QUANTITY].map(qty => ({ qty, y: getY(qty) })),
    dateTicks: getDateTicks(points, left, right),
    reorderLine: {
      y: reorderY,
      hasAxisLabel: hasSpaceAbove && hasSpaceBelow,
      captionY: reorderY + (isCaptionBelow ? CAPTION_OFFSET : -CAPTION_OFFSET),
    },
  };
}
