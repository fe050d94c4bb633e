import type { Auth, User } from 'firebase/auth';
import type { Account, AccountService, Credentials } from '@niyam/core/sync/protocol';
import type { FirebaseClients } from './clients';

import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { CloudError } from '@niyam/core/sync/cloudError';
import { DELETION_TIMEOUT_MS } from '@niyam/core/sync/protocol';

import { throwCloudError } from './errors';

/** Waits until Auth has restored the stored session. */
function getCurrentUser(auth: Auth): Promise<User | null> {
  return new Promise((resolve) => {
    const unsubscribe = onAuthStateChanged(auth, (user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

/** Sends a request with a valid ID token of `uid`, or rejects with a CloudError. */
export async function sendAsUser<Result>(auth: Auth, uid: string, sendRequest: () => Promise<Result>): Promise<Result> {
  const user = await getCurrentUser(auth);
  if (user?.uid !== uid) throw new CloudError('sessionExpired');
  // A callable hides a failed token refresh and calls without a token, so the refresh is awaited here.
  return user.getIdToken().then(sendRequest).catch(throwCloudError);
}

export function createAccountService({ auth, functions }: FirebaseClients): AccountService {
  async function authenticateUser(
    method: typeof signInWithEmailAndPassword,
    credentials: Credentials,
  ): Promise<Account> {
    const { user } = await method(auth, credentials.email, credentials.password).catch(throwCloudError);
    return { uid: user.uid, email: user.email ?? credentials.email };
  }

  return {
    createAccount: (credentials) => authenticateUser(createUserWithEmailAndPassword, credentials),
    signIn: (credentials) => authenticateUser(signInWithEmailAndPassword, credentials),
    signOut: () => signOut(auth).catch(throwCloudError),
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error: unknown) => {
        if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) throwCloudError(error);
      }),
    async deleteAccount(uid) {
      await sendAsUser(auth, uid, () => httpsCallable(functions, 'deleteAccount', { timeout: DELETION_TIMEOUT_MS })());
    },
  };
}
