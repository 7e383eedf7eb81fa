import { getIntervalConditions } from './dateRange.js';
import {
  formatLocalTime,
  loadDocumentsById,
  sortByField,
} from './reportRows.js';

/** One row for each visit dated in the range. */
export const visitReport = {
  columns: [
    'date',
    'partnerName',
    'ownerName',
    'purpose',
    'status',
    'checkInAt',
    'checkInLat',
    'checkInLng',
    'outcome',
  ],

  async loadRows({ transaction, timeZone }, { dates }) {
    const documents = await transaction.queryDocuments(
      'visitPlans',
      getIntervalConditions('date', dates),
    );
    const visits = documents.filter(visit => !visit.isDeleted);
    const [partnersById, usersById] = await Promise.all([
      loadDocumentsById(
        transaction,
        'partners',
        visits.map(visit => visit.partnerId),
      ),
      loadDocumentsById(
        transaction,
        'users',
        visits.map(visit => visit.ownerId),
      ),
    ]);

    return sortByField(visits, 'date').map(visit => ({
      ...visit,
      partnerName: partnersById.get(visit.partnerId).name,
      ownerName: usersById.get(visit.ownerId).name,
      checkInAt: formatLocalTime(visit.checkInAt, timeZone),
    }));
  },
};
