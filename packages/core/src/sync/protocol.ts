/** What sync needs from the cloud. docs/sync.md describes the protocol. Every method rejects with a CloudError. */
import type { CollectionName, StoredRecord } from '../records/collections';

import { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-south1';
/** How long the app waits for deleteAccount. The function itself may run for longer. */
export const DELETION_TIMEOUT_MS = 120_000;

/** The document `syncState/{uid}`: a deletion marker, or the number of batches committed. */
export const syncStateSchema = z.union([
  z.object({ deleted: z.literal(true) }),
  z.object({ revision: z.int().min(0), formatVersion: z.int() }),
]);

export type SyncState = z.infer<typeof syncStateSchema>;

/** The state of a user who has no `syncState` document yet. */
export const INITIAL_SYNC_STATE: SyncState = { revision: 0, formatVersion: 1 };

export interface RecordChange {
  collection: CollectionName;
  record: StoredRecord;
}

/** A document as read. Its other fields are not validated yet. */
export interface RemoteDocument {
  id: string;
  revision: number;
  deleted?: unknown;
}

/** Selects documents above `afterRevision`, ordered by revision and id, starting after `lastDocument`. */
export interface PageQuery {
  collection: CollectionName;
  afterRevision: number;
  lastDocument: RemoteDocument | undefined;
  pageSize: number;
}

export interface Batch {
  revision: number;
  formatVersion: number;
  changes: readonly RecordChange[];
}

export interface RemoteStore {
  readSyncState: (uid: string) => Promise<SyncState>;
  readPage: (uid: string, query: PageQuery) => Promise<RemoteDocument[]>;
  /** Atomic, and refused unless `batch.revision` is the stored revision + 1. Sets each record's `ownerId` to `uid`. */
  commitBatch: (uid: string, batch: Batch) => Promise<void>;
}

export interface Account {
  uid: string;
  email: string;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface AccountService {
  createAccount: (credentials: Credentials) => Promise<Account>;
  signIn: (credentials: Credentials) => Promise<Account>;
  signOut: () => Promise<void>;
  /** Also resolves for an unknown `email`, so that it does not reveal who has an account. */
  sendPasswordReset: (email: string) => Promise<void>;
  /** Deletes the user's documents, then the user. Idempotent. */
  deleteAccount: (uid: string) => Promise<void>;
}

export type SyncCloud = RemoteStore & AccountService;
