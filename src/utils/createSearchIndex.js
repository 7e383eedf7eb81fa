import { convertToAsciiDigits, normalizeText } from '#domain/text.js';

function createSearchKey(text) {
  return convertToAsciiDigits(normalizeText(text));
}

function containsWords(key, words) {
  return words.every(word => key.includes(word));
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
    // Without a JIT, a callback for each record costs more than its comparison.
    const matches = [];
    for (let index = 0; index < keys.length; index += 1) {
      if (
        keys[index].includes(firstWord) &&
        (otherWords.length === 0 || containsWords(keys[index], otherWords))
      ) {
        matches.push(records[index]);
      }
    }
    return matches;
  };
}
