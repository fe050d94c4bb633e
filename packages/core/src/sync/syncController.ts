import type { RecordStore } from '../storage/recordStore';
import type { Account, Credentials, SyncCloud } from './protocol';
import type { SyncProgress, SyncRun } from './syncRun';

import { applyRequestTimeout } from './cloudError';
import { DELETION_TIMEOUT_MS } from './protocol';
import { endSession, getSessionEndReason, getSyncUid, startSession } from './session';
import { syncJournal } from './syncJournal';
import { createSyncRun } from './syncRun';

export type SyncActivity = { phase: 'idle' | 'deleting' } | { phase: 'failed'; error: unknown } | SyncProgress;

export interface SyncController {
  getActivity: () => SyncActivity;
  /** Calls `listener` when the activity changes. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Joins the running sync, if any. Never rejects: a failure is reported as an activity. */
  syncNow: () => Promise<void>;
  createAccount: (credentials: Credentials) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  sendPasswordReset: (email: string) => Promise<void>;
  signOut: () => Promise<void>;
  /** Calls `eraseLocalData` only after the cloud has confirmed the deletion. */
  deleteAccount: (eraseLocalData: () => Promise<void>) => Promise<void>;
}

/** Runs one sync at a time. It makes no call to `cloud` until the user signs in. */
export function createSyncController(store: RecordStore, cloud: SyncCloud): SyncController {
  const listeners = new Set<() => void>();
  let currentActivity: SyncActivity = { phase: 'idle' };
  let activeSync: { run: SyncRun; completion: Promise<void> } | null = null;
  let isDeleting = false;
  let wasSignedIn = store.getDeviceState().account !== null;

  function setActivity(activity: SyncActivity): void {
    currentActivity = activity;
    for (const listener of listeners) listener();
  }

  function stopSync(activity: SyncActivity): void {
    activeSync?.run.cancel();
    activeSync = null;
    setActivity(activity);
  }

  /** Pausing, signing out, erasing and finding another owner are all commits, so one listener stops the sync. */
  function handleCommit(): void {
    const deviceState = store.getDeviceState();
    const hasSignedOut = wasSignedIn && deviceState.account === null;
    wasSignedIn = deviceState.account !== null;
    if (hasSignedOut || (activeSync && activeSync.run.uid !== getSyncUid(deviceState))) stopSync({ phase: 'idle' });
    // If this fails, the leftover token is never used: every request needs `account`, and a sign-in replaces it.
    if (hasSignedOut) void Promise.allSettled([cloud.signOut()]);
  }

  /** Ends the session if `task` fails because the server has ended it. */
  async function runInSession(task: () => Promise<void>, sessionStore = store): Promise<void> {
    try {
      await task();
    } catch (error) {
      const reason = getSessionEndReason(error);
      if (reason) await sessionStore.runTransaction((transaction) => endSession(transaction, reason));
      throw error;
    }
  }

  function requestDeletion(uid: string): Promise<void> {
    return applyRequestTimeout(cloud.deleteAccount(uid), DELETION_TIMEOUT_MS);
  }

  /** The server writes the deletion marker first, so finding it does not show that a pending deletion finished. */
  async function syncOrResumeDeletion(run: SyncRun): Promise<void> {
    try {
      await syncJournal(run);
    } catch (error) {
      const isMarkedDeleted = getSessionEndReason(error) === 'accountDeleted';
      if (isMarkedDeleted && store.getDeviceState().deletionPending) await requestDeletion(run.uid);
      throw error;
    }
  }

  async function runSync(run: SyncRun): Promise<void> {
    let outcome: SyncActivity = { phase: 'idle' };
    run.reportProgress({ phase: 'connecting', recordCount: 0 });
    try {
      await runInSession(() => syncOrResumeDeletion(run), run.store);
    } catch (error) {
      outcome = { phase: 'failed', error };
    }
    if (activeSync?.run === run) stopSync(outcome);
  }

  async function syncNow(): Promise<void> {
    const uid = getSyncUid(store.getDeviceState());
    if (uid === null || isDeleting) return;
    if (!activeSync) {
      const run = createSyncRun({ uid, store, remote: cloud, onProgress: setActivity });
      activeSync = { run, completion: runSync(run) };
    }
    return activeSync.completion;
  }

  async function storeAccount(request: Promise<Account>): Promise<void> {
    const account = await applyRequestTimeout(request);
    await store.runTransaction((transaction) => startSession(transaction, account));
  }

  async function deleteAccount(eraseLocalData: () => Promise<void>): Promise<void> {
    const { account } = store.getDeviceState();
    if (!account) throw new Error('deleteAccount requires a signed-in account');
    isDeleting = true;
    stopSync({ phase: 'deleting' });
    try {
      await store.runTransaction((transaction) => transaction.updateDeviceState({ deletionPending: true }));
      await runInSession(() => requestDeletion(account.uid));
      await eraseLocalData();
    } finally {
      isDeleting = false;
      setActivity({ phase: 'idle' });
    }
  }

  store.subscribe(handleCommit);
  return {
    getActivity: () => currentActivity,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    syncNow,
    createAccount: (credentials) => storeAccount(cloud.createAccount(credentials)),
    signIn: (credentials) => storeAccount(cloud.signIn(credentials)),
    sendPasswordReset: (email) => applyRequestTimeout(cloud.sendPasswordReset(email)),
    signOut: () => store.runTransaction((transaction) => endSession(transaction, null)),
    deleteAccount,
  };
}
