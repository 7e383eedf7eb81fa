/** Returns the filters of useListFilter for "All" and each of `statuses`. */
export function createStatusFilters(statuses) {
  return [
    { key: 'all', labelKey: 'common.all', matchesRecord: () => true },
    ...statuses.map(status => ({
      key: status,
      labelKey: `statuses.${status}`,
      matchesRecord: record => record.status === status,
    })),
  ];
}
