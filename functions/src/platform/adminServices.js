import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** Connects the Admin SDK. Without `appOptions`, it uses the runtime's own project. */
export function createAdminServices(appOptions) {
  const app = initializeApp(appOptions, appOptions?.projectId);
  return {
    database: getFirestore(app),
    auth: getAuth(app),
    closeConnections: () => deleteApp(app),
  };
}
