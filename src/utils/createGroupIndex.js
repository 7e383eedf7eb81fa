const EMPTY_GROUP = [];

function groupRecords(records, field) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) {
      groups.set(record[field], []);
    }
    groups.get(record[field]).push(record);
  }
  return groups;
}

/**
 * Returns `getGroup(records, value)`, which gives the records whose `field` equals `value`, in
 * their order. Each list is grouped once, so every row of another list can look up its own.
 */
export function createGroupIndex(field) {
  const groupsByRecordList = new WeakMap();
  return function getGroup(records, value) {
    if (!groupsByRecordList.has(records)) {
      groupsByRecordList.set(records, groupRecords(records, field));
    }
    return groupsByRecordList.get(records).get(value) ?? EMPTY_GROUP;
  };
}
