import { SortedDocumentList } from '../../src/services/sync/SortedDocumentList.js';

function createList(namesById, { isDescending = false } = {}) {
  const list = new SortedDocumentList({
    getSortKey: ({ name }) => name,
    isDescending,
  });
  list.applyChanges(
    Object.entries(namesById).map(([id, name]) => ({ id, name })),
  );
  return list;
}

function getIds(list) {
  return list.documents.map(({ id }) => id);
}

test('orders by sort key, and equal keys by id', () => {
  const list = createList({ c: 'delta', a: 'padma', b: 'delta' });

  expect(getIds(list)).toEqual(['b', 'c', 'a']);
});

test('orders a name before a longer one that starts with it', () => {
  const list = createList({ a: 'delta knit', z: 'delta' });

  expect(getIds(list)).toEqual(['z', 'a']);
});

test('orders a descending collection from the greatest key', () => {
  const list = createList({ a: '1', b: '3', c: '2' }, { isDescending: true });

  expect(getIds(list)).toEqual(['b', 'c', 'a']);
});

test('moves a document whose sort key changes', () => {
  const list = createList({ a: 'delta', b: 'meghna' });

  list.applyChanges([{ id: 'a', name: 'padma' }]);

  expect(getIds(list)).toEqual(['b', 'a']);
});

test('removes a deleted document, and ignores the deletion of an unknown one', () => {
  const list = createList({ a: 'delta', b: 'meghna' });

  list.applyChanges(['a', 'unknown'].map(id => ({ id, isDeleted: true })));

  expect(getIds(list)).toEqual(['b']);
});

test('leaves the array that a screen holds unchanged', () => {
  const list = createList({ a: 'delta' });
  const heldDocuments = list.documents;

  list.applyChanges([{ id: 'b', name: 'meghna' }]);

  expect(heldDocuments).toEqual([{ id: 'a', name: 'delta' }]);
});

test.each([false, true])(
  'gives one order for a batch and for single changes (isDescending: %s)',
  isDescending => {
    const changes = Array.from({ length: 300 }, (_, index) => ({
      id: `id-${index % 130}`,
      name: `name-${(index * 7) % 50}`,
      isDeleted: index % 11 === 0,
    }));
    const batchList = createList({}, { isDescending });
    const incrementalList = createList({}, { isDescending });

    batchList.applyChanges(changes);
    changes.forEach(change => incrementalList.applyChanges([change]));

    expect(incrementalList.documents).toEqual(batchList.documents);
  },
);
