import { createCondition } from '#domain/conditions.js';
import { getCacheWindowStart } from './collections.js';
import { fetchPage } from './serverQueries.js';

const PAGE_SIZE = 250;
// A page is up to 1 MB on the wire, which a slow link does not deliver within the usual timeout.
const PAGE_TIMEOUT_MS = 90_000;

function getSteps(collections, cursor) {
  const windowStart = getCacheWindowStart(cursor);
  return collections.flatMap(({ name, openCondition, accessConditions }) => {
    const conditionLists = openCondition
      ? [
          [createCondition('updatedAt', '>=', windowStart)],
          [openCondition, createCondition('updatedAt', '<', windowStart)],
        ]
      : [[]];
    return conditionLists.map(conditions => ({
      collectionName: name,
      conditions: [...accessConditions, ...conditions],
    }));
  });
}

/**
 * Downloads every collection, resuming from `checkpoint`, whose `cursor` must be a server time
 * from before the first page. Returns early, without completing, once `signal` is aborted.
 */
export async function runInitialSync({
  firestore,
  collections,
  cache,
  checkpoint,
  signal,
  onProgress,
}) {
  const steps = getSteps(collections, checkpoint.values.cursor);
  let { stepIndex, pageCursor } = checkpoint.values;
  let bufferedDocuments = [];
  let storedCount = 0;

  while (stepIndex < steps.length) {
    const step = steps[stepIndex];
    const page = await fetchPage(firestore, {
      ...step,
      orderField: 'updatedAt',
      direction: 'asc',
      pageSize: PAGE_SIZE,
      pageCursor,
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    if (signal.aborted) {
      return;
    }
    bufferedDocuments.push(...page.documents);
    pageCursor = page.nextPageCursor;
    const isStepComplete = pageCursor === null;
    stepIndex += isStepComplete ? 1 : 0;
    onProgress(stepIndex / steps.length);

    // A page touches most shards. Storing only when the collection has doubled keeps the total
    // of rewritten bytes linear.
    if (isStepComplete || bufferedDocuments.length >= storedCount) {
      await cache.mergeDocuments(step.collectionName, bufferedDocuments);
      await checkpoint.saveValues({ stepIndex, pageCursor });
      storedCount = isStepComplete ? 0 : storedCount + bufferedDocuments.length;
      bufferedDocuments = [];
    }
  }
  // Until the listeners have caught up, the cache is complete only as of the cursor.
  await checkpoint.saveValues({
    isInitialSyncComplete: true,
    lastSyncedAt: checkpoint.values.cursor,
  });
}
