import { getIntervalConditions } from './dateRange.js';
import { formatLocalTime, sortByField } from './reportRows.js';

/** One row for each line of each challan dispatched in the range. */
export const challanReport = {
  columns: [
    'number',
    'status',
    'dispatchedAt',
    'requestNumber',
    'customerName',
    'customerReference',
    'address',
    'itemCode',
    'description',
    'qty',
    'unit',
    'vehicle',
    'driver',
    'deliveredAt',
    'receiverName',
  ],

  async loadRows({ transaction, timeZone }, { instants }) {
    const challans = await transaction.queryDocuments(
      'challans',
      getIntervalConditions('dispatchedAt', instants),
    );
    const dispatchedChallans = challans.filter(
      challan => challan.status !== 'draft',
    );

    return sortByField(dispatchedChallans, 'number').flatMap(challan =>
      challan.lines.map(line => ({
        ...challan,
        dispatchedAt: formatLocalTime(challan.dispatchedAt, timeZone),
        deliveredAt: formatLocalTime(challan.deliveredAt, timeZone),
        itemCode: line.code,
        description: line.description,
        qty: Number(line.qty),
        unit: line.unit,
      })),
    );
  },
};
