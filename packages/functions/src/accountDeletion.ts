import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DAY_MS } from '@niyam/core/time/ist';

/** Longer than the hour for which an ID token stays valid after its user is deleted. */
const DELETION_MARKER_TTL_MS = DAY_MS;

/** Idempotent, so that a client can retry after a lost response. */
export async function deleteUserAccount(uid: string, nowMs: number): Promise<void> {
  const firestore = getFirestore();
  // The marker comes first: from then on the security rules refuse writes from the user's other devices.
  await firestore.doc(`syncState/${uid}`).set({ deleted: true, expireAt: new Date(nowMs + DELETION_MARKER_TTL_MS) });
  await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
  try {
    await getAuth().deleteUser(uid);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
