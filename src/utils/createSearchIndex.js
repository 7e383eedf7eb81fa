import { convertToAsciiDigits, normalizeText } from '#domain/text.js';

function createSearchKey(text) {
  return convertToAsciiDigits(normalizeText(text));
}

/**
 * Returns `searchRecords(records, query)`, which keeps the records whose `getSearchText(record)`
 * contains every word of `query`, ignoring case and accents. Each record is normalized once.
 */
export function createSearchIndex(getSearchText) {
  const keysByRecord = new WeakMap();
  const keysByRecordList = new WeakMap();

  function getRecordKey(record) {
    if (!keysByRecord.has(record)) {
      keysByRecord.set(record, createSearchKey(getSearchText(record)));
    }
    return keysByRecord.get(record);
  }

  return function searchRecords(records, query) {
    const [firstWord, ...otherWords] = createSearchKey(query).split(' ');
    if (!firstWord) {
      return records;
    }
    if (!keysByRecordList.has(records)) {
      keysByRecordList.set(records, records.map(getRecordKey));
    }
    const keys = keysByRecordList.get(records);
    return records.filter(
      (_, index) =>
        keys[index].includes(firstWord) &&
        otherWords.every(word => keys[index].includes(word)),
    );
  };
}
