// Above this many changes, one sort is cheaper than an insertion for each.
const MAX_INCREMENTAL_CHANGE_COUNT = 100;

/** The visible documents of one collection in display order. Each update replaces `documents`. */
export class SortedDocumentList {
  documents = [];
  documentsById = new Map();
  #documentsByKey = new Map();
  #collection;

  constructor(collection) {
    this.#collection = collection;
  }

  /** Inserts or replaces each document, or removes it if it has `isDeleted`. */
  applyChanges(changedDocuments) {
    if (changedDocuments.length > MAX_INCREMENTAL_CHANGE_COUNT) {
      this.indexDocuments(changedDocuments);
      this.sortDocuments();
      return;
    }

    this.documents = this.documents.slice();
    for (const document of changedDocuments) {
      const previousDocument = this.documentsById.get(document.id);
      if (previousDocument) {
        this.documents.splice(this.#findSortedIndex(previousDocument), 1);
      }
      if (!document.isDeleted) {
        this.documents.splice(this.#findSortedIndex(document), 0, document);
      }
      this.#indexDocument(document);
    }
  }

  /** Applies changes that `documents` shows after sortDocuments, so loading can proceed in batches. */
  indexDocuments(changedDocuments) {
    changedDocuments.forEach(document => this.#indexDocument(document));
  }

  sortDocuments() {
    const sortedDocuments = [...this.#documentsByKey.keys()]
      .sort()
      .map(key => this.#documentsByKey.get(key));
    this.documents = this.#collection.isDescending
      ? sortedDocuments.reverse()
      : sortedDocuments;
  }

  #indexDocument(document) {
    const previousDocument = this.documentsById.get(document.id);
    if (previousDocument) {
      this.#documentsByKey.delete(this.#getUniqueKey(previousDocument));
    }
    if (document.isDeleted) {
      this.documentsById.delete(document.id);
    } else {
      this.documentsById.set(document.id, document);
      this.#documentsByKey.set(this.#getUniqueKey(document), document);
    }
  }

  // Hermes compares precomputed keys about 40 times faster than it runs localeCompare.
  #getUniqueKey(document) {
    return `${this.#collection.getSortKey(document)}\0${document.id}`;
  }

  #findSortedIndex(document) {
    const key = this.#getUniqueKey(document);
    let lowIndex = 0;
    let highIndex = this.documents.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const middleKey = this.#getUniqueKey(this.documents[middleIndex]);
      if (this.#collection.isDescending ? middleKey > key : middleKey < key) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  }
}
