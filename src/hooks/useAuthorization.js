import { isActionAllowed } from '#domain/permissions.js';
import { useCurrentUser } from '../services/api/session.js';

/** Returns `isAllowed(action, document?)` for the current user. */
export function useAuthorization() {
  const user = useCurrentUser();
  return (action, document) => isActionAllowed(user, action, document);
}
