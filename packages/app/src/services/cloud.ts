import type { BriefingRequest, BriefingResponse } from '@niyam/core/insights/briefingProtocol';
import type { SyncCloud } from '@niyam/core/sync/protocol';

export interface Cloud extends SyncCloud {
  /** Resolves to a validated response, or rejects with a BriefingError within BRIEFING_TIMEOUT_MS. */
  generateBriefing: (request: BriefingRequest) => Promise<BriefingResponse>;
}

/** Defers `loadCloud` to the first call, so that start-up evaluates no Firebase module. */
export function createLazyCloud(loadCloud: () => Promise<Cloud>): Cloud {
  let cloud: Promise<Cloud> | undefined;
  const getCloud = (): Promise<Cloud> => (cloud ??= loadCloud());
  return {
    createAccount: async (credentials) => (await getCloud()).createAccount(credentials),
    signIn: async (credentials) => (await getCloud()).signIn(credentials),
    signOut: async () => (await getCloud()).signOut(),
    sendPasswordReset: async (email) => (await getCloud()).sendPasswordReset(email),
    deleteAccount: async (uid) => (await getCloud()).deleteAccount(uid),
    readSyncState: async (uid) => (await getCloud()).readSyncState(uid),
    readPage: async (uid, query) => (await getCloud()).readPage(uid, query),
    commitBatch: async (uid, batch) => (await getCloud()).commitBatch(uid, batch),
    generateBriefing: async (request) => (await getCloud()).generateBriefing(request),
  };
}
