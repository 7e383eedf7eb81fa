export default {
  dashboard: {
    greetings: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    openProfile: 'Open your profile',
    needsAttention: 'Needs attention',
    openList: 'Open the list',
    oldestWaiting_zero: 'Waiting under 1 h',
    oldestWaiting: 'Oldest waiting {{count}} h',
    clearTitle: 'No items need attention',
    clearMessage:
      'Approvals, stock, deliveries, QC and visits are all on track.',
    viewRequests: 'View requests',
    severities: { info: 'Info', warn: 'Warning', critical: 'Critical' },
    cards: {
      low_stock_one: 'Item low on stock',
      low_stock_other: 'Items low on stock',
      pending_approval_requests_one: 'Request to approve',
      pending_approval_requests_other: 'Requests to approve',
      pending_approval_qc_one: 'QC result to approve',
      pending_approval_qc_other: 'QC results to approve',
      overdue_delivery_one: 'Overdue delivery',
      overdue_delivery_other: 'Overdue deliveries',
      qc_failed_one: 'Export failed QC',
      qc_failed_other: 'Exports failed QC',
      missed_visit_one: 'Missed visit',
      missed_visit_other: 'Missed visits',
    },
  },
};
