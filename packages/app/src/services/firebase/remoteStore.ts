import type { Firestore } from 'firebase/firestore/lite';
import type { Batch, PageQuery, RemoteDocument, RemoteStore, SyncState } from '@niyam/core/sync/protocol';
import type { FirebaseClients } from './clients';

import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  writeBatch,
} from 'firebase/firestore/lite';

import { INITIAL_SYNC_STATE, syncStateSchema } from '@niyam/core/sync/protocol';

import { sendAsUser } from './accountService';

async function readSyncState(firestore: Firestore, uid: string): Promise<SyncState> {
  const snapshot = await getDoc(doc(firestore, 'syncState', uid));
  return syncStateSchema.parse(snapshot.data() ?? INITIAL_SYNC_STATE);
}

async function readPage(firestore: Firestore, uid: string, pageQuery: PageQuery): Promise<RemoteDocument[]> {
  const { afterRevision, lastDocument, pageSize } = pageQuery;
  const snapshot = await getDocs(
    query(
      collection(firestore, 'users', uid, pageQuery.collection),
      where('revision', '>', afterRevision),
      orderBy('revision'),
      orderBy(documentId()),
      ...(lastDocument ? [startAfter(lastDocument.revision, lastDocument.id)] : []),
      limit(pageSize),
    ),
  );
  // The security rules guarantee `id` and `revision`.
  return snapshot.docs.map((document) => document.data() as RemoteDocument);
}

function commitBatch(firestore: Firestore, uid: string, { revision, formatVersion, changes }: Batch): Promise<void> {
  const batch = writeBatch(firestore).set(doc(firestore, 'syncState', uid), { revision, formatVersion });
  for (const { collection: collectionName, record } of changes) {
    batch.set(doc(firestore, 'users', uid, collectionName, record.id), { ...record, ownerId: uid, revision });
  }
  return batch.commit();
}

export function createRemoteStore({ auth, firestore }: FirebaseClients): RemoteStore {
  return {
    readSyncState: (uid) => sendAsUser(auth, uid, () => readSyncState(firestore, uid)),
    readPage: (uid, pageQuery) => sendAsUser(auth, uid, () => readPage(firestore, uid, pageQuery)),
    commitBatch: (uid, batch) => sendAsUser(auth, uid, () => commitBatch(firestore, uid, batch)),
  };
}
