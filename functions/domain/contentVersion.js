import isDeepEqual from 'fast-deep-equal';
import { OperationError } from './OperationError.js';

/** Returns the `contentVersion` of `document`, which is null when new, after writing `content`. */
export function getNextContentVersion(document, content) {
  const isChanged = Object.entries(content).some(
    ([field, value]) => !isDeepEqual(document?.[field], value),
  );
  return (document?.contentVersion ?? 0) + (isChanged ? 1 : 0);
}

/** `serverDocument` is null when the document does not exist. */
export function assertBaseVersion(serverDocument, baseVersion) {
  const contentVersion = serverDocument?.contentVersion ?? 0;
  if (contentVersion !== baseVersion || serverDocument?.isDeleted) {
    throw new OperationError(
      'aborted',
      'version_conflict',
      `baseVersion ${baseVersion} is stale: contentVersion is ${contentVersion} and isDeleted is ${Boolean(serverDocument?.isDeleted)}.`,
      { serverDocument },
    );
  }
}
