import type { Account, Credentials, RemoteDocument, SyncCloud, SyncState } from '../sync/protocol';

import { compareStrings } from '../collections/arrays';
import { CloudError } from '../sync/cloudError';
import { INITIAL_SYNC_STATE } from '../sync/protocol';

interface UserData {
  syncState: SyncState;
  /** Keyed by `{collection}/{id}`. */
  documents: Map<string, RemoteDocument>;
}

/** A server in memory, with the revision check of firestore.rules. An account's uid is its email. */
export interface MemoryCloud extends SyncCloud {
  getUserData: (uid: string) => UserData;
}

function compareDocuments(left: RemoteDocument, right: RemoteDocument) {
  return left.revision - right.revision || compareStrings(left.id, right.id);
}

export function createMemoryCloud(): MemoryCloud {
  const passwordsByEmail = new Map<string, string>();
  const dataByUid = new Map<string, UserData>();

  function getUserData(uid: string) {
    const data = dataByUid.get(uid) ?? { syncState: INITIAL_SYNC_STATE, documents: new Map<string, RemoteDocument>() };
    dataByUid.set(uid, data);
    return data;
  }

  function signIn({ email, password }: Credentials): Promise<Account> {
    if (passwordsByEmail.get(email) !== password) return Promise.reject(new CloudError('wrongCredentials'));
    return Promise.resolve({ uid: email, email });
  }

  return {
    getUserData,
    signIn,
    signOut: () => Promise.resolve(),
    sendPasswordReset: () => Promise.resolve(),
    createAccount(credentials) {
      if (passwordsByEmail.has(credentials.email)) return Promise.reject(new CloudError('emailInUse'));
      passwordsByEmail.set(credentials.email, credentials.password);
      return signIn(credentials);
    },
    deleteAccount(uid) {
      dataByUid.set(uid, { syncState: { deleted: true }, documents: new Map() });
      passwordsByEmail.delete(uid);
      return Promise.resolve();
    },
    readSyncState: (uid) => Promise.resolve(getUserData(uid).syncState),
    readPage(uid, { collection, afterRevision, lastDocument, pageSize }) {
      const documents = [...getUserData(uid).documents]
        .filter(([path, document]) => path.startsWith(`${collection}/`) && document.revision > afterRevision)
        .map(([, document]) => document)
        .filter((document) => !lastDocument || compareDocuments(document, lastDocument) > 0);
      return Promise.resolve(documents.sort(compareDocuments).slice(0, pageSize));
    },
    commitBatch(uid, { revision, formatVersion, changes }) {
      const data = getUserData(uid);
      if ('deleted' in data.syncState || revision !== data.syncState.revision + 1) {
        return Promise.reject(new CloudError('refused'));
      }
      data.syncState = { revision, formatVersion };
      for (const { collection, record } of changes) {
        const document = { ...record, ownerId: uid, revision };
        data.documents.set(`${collection}/${record.id}`, document);
      }
      return Promise.resolve();
    },
  };
}
