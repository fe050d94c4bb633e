import type { DeviceState } from '../storage/deviceState';
import type { Transaction } from '../storage/transaction';
import type { Account } from './protocol';

import { CloudError } from './cloudError';

export type SessionEndReason = NonNullable<DeviceState['sessionEndReason']>;

/** True if the journal was first synced by a user other than the one who is signed in. */
export function hasAccountMismatch({ account, ownerId }: DeviceState): boolean {
  return account !== null && ownerId !== null && ownerId !== account.uid;
}

/** The uid that the journal may sync with, or null while signed out, paused or mismatched. */
export function getSyncUid(deviceState: DeviceState): string | null {
  if (!deviceState.account || !deviceState.syncEnabled || hasAccountMismatch(deviceState)) return null;
  return deviceState.account.uid;
}

/** Returns null for an error that leaves the session valid. */
export function getSessionEndReason(error: unknown): SessionEndReason | null {
  if (!(error instanceof CloudError)) return null;
  return error.reason === 'accountDeleted' || error.reason === 'sessionExpired' ? error.reason : null;
}

export function startSession(transaction: Transaction, account: Account): void {
  transaction.updateDeviceState({ account, sessionEndReason: null, syncEnabled: true });
}

/** Keeps the journal, its owner and its cursor, so that the same user can continue later. */
export function endSession(transaction: Transaction, sessionEndReason: SessionEndReason | null): void {
  transaction.updateDeviceState({ account: null, sessionEndReason, syncEnabled: false, deletionPending: false });
}
