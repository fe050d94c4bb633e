import { getApps, initializeApp } from 'firebase-admin/app';

import { ADMIN_ENVIRONMENT, PROJECT_ID } from './config';

/** Initializes the default Admin SDK app, which bypasses the security rules. Idempotent. */
export function initializeAdminApp(): void {
  Object.assign(process.env, ADMIN_ENVIRONMENT);
  if (getApps().length === 0) initializeApp({ projectId: PROJECT_ID });
}
