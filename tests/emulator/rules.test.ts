import type { RulesTestEnvironment } from '@firebase/rules-unit-testing';

import { readFileSync } from 'node:fs';
import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, it } from 'vitest';

import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '@niyam/core/records/collections';
import { EMULATORS, PROJECT_ID } from '@niyam/dev/emulators/config';

const STATE_PATH = 'syncState/owner';
const EXPENSE_PATH = 'users/owner/expenses/record';
const RECORD = { id: 'record', ownerId: 'owner', updatedAt: 1, deleted: false, revision: 1 };

let environment: RulesTestEnvironment;

function getFirestoreAs(uid: string | null = 'owner') {
  return (uid ? environment.authenticatedContext(uid) : environment.unauthenticatedContext()).firestore();
}

function writeAsServer(path: string, data: object) {
  return environment.withSecurityRulesDisabled((context) => context.firestore().doc(path).set(data));
}

interface PushOptions {
  uid?: string | null;
  collection?: string;
  revision?: number;
  fields?: object;
  stateFields?: object;
}

/** By default, the owner's valid first push. */
function pushRecord({ uid, collection = 'expenses', revision = 1, fields, stateFields }: PushOptions = {}) {
  const firestore = getFirestoreAs(uid);
  return firestore
    .batch()
    .set(firestore.doc(STATE_PATH), { revision, formatVersion: 1, ...stateFields })
    .set(firestore.doc(`users/owner/${collection}/record`), { ...RECORD, revision, ...fields })
    .commit();
}

beforeAll(async () => {
  setLogLevel('silent');
  const { host, port } = EMULATORS.firestore;
  const rules = readFileSync('firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID, firestore: { host, port, rules } });
});
beforeEach(() => environment.clearFirestore());
afterAll(() => environment.cleanup());

describe.each(COLLECTION_NAMES)('the collection %s', (collection) => {
  it('accepts a record with every field of its schema from the owner', async () => {
    const fieldNames = Object.keys(COLLECTION_SCHEMAS[collection].shape);
    const fields = { ...Object.fromEntries(fieldNames.map((name) => [name, 'value'])), ...RECORD };

    await assertSucceeds(pushRecord({ collection, fields }));
  });

  it('accepts a tombstone from the owner', async () => {
    await assertSucceeds(pushRecord({ collection, fields: { deleted: true, fillIds: [] } }));
  });

  it('refuses a write by another user', async () => {
    await assertFails(pushRecord({ collection, uid: 'other' }));
  });

  it('refuses a read by another user', async () => {
    await assertFails(getFirestoreAs('other').collection(`users/owner/${collection}`).get());
  });

  it('refuses a delete by the owner', async () => {
    await pushRecord({ collection });

    await assertFails(getFirestoreAs().doc(`users/owner/${collection}/record`).delete());
  });

  it.each(['role', 'plan', 'entitlements'])('refuses the field %s', async (name) => {
    await assertFails(pushRecord({ collection, fields: { [name]: 'premium' } }));
  });
});

describe('the owner', () => {
  it('can list their records', async () => {
    await assertSucceeds(getFirestoreAs().collection('users/owner/expenses').get());
  });

  it('can read their sync state', async () => {
    await assertSucceeds(getFirestoreAs().doc(STATE_PATH).get());
  });

  it('can update a record with the next revision', async () => {
    await pushRecord();

    await assertSucceeds(pushRecord({ revision: 2 }));
  });
});

describe.each([
  { caller: 'another user', uid: 'other' },
  { caller: 'a signed-out client', uid: null },
])('$caller', ({ uid }) => {
  it.each([EXPENSE_PATH, STATE_PATH])('cannot read %s', async (path) => {
    await assertFails(getFirestoreAs(uid).doc(path).get());
  });

  it('cannot query across users', async () => {
    await assertFails(getFirestoreAs(uid).collectionGroup('expenses').get());
  });

  it('cannot write a record, even with their own ownerId', async () => {
    await assertFails(pushRecord({ uid, fields: { ownerId: uid } }));
  });

  it('cannot write the sync state', async () => {
    await assertFails(getFirestoreAs(uid).doc(STATE_PATH).set({ revision: 1, formatVersion: 1 }));
  });
});

describe('a record', () => {
  it.each([
    ['another user’s ownerId', { ownerId: 'other' }],
    ['an id that differs from its path', { id: 'another' }],
    ['a fractional updatedAt', { updatedAt: 1.5 }],
    ['a non-boolean deleted', { deleted: 'no' }],
    ['content left in a tombstone', { deleted: true, note: 'private' }],
    ['a revision that differs from its batch’s', { revision: 2 }],
  ])('is refused with %s', async (_description, fields) => {
    await assertFails(pushRecord({ fields }));
  });

  it('is refused in an unknown collection', async () => {
    await assertFails(pushRecord({ collection: 'uploads' }));
  });

  it.each([1, 5])('is refused at the current revision %i without a sync state write', async (revision) => {
    await writeAsServer(STATE_PATH, { revision, formatVersion: 1 });

    await assertFails(
      getFirestoreAs()
        .doc(EXPENSE_PATH)
        .set({ ...RECORD, revision }),
    );
  });
});

describe('the sync state', () => {
  it('cannot start above revision 1', async () => {
    await assertFails(getFirestoreAs().doc(STATE_PATH).set({ revision: 2, formatVersion: 1 }));
  });

  it('refuses a stale revision', async () => {
    await writeAsServer(STATE_PATH, { revision: 5, formatVersion: 1 });

    await assertFails(pushRecord({ revision: 5 }));
  });

  it('refuses a skipped revision', async () => {
    await pushRecord();

    await assertFails(getFirestoreAs().doc(STATE_PATH).update({ revision: 3 }));
  });

  it('refuses an older format version', async () => {
    await writeAsServer(STATE_PATH, { revision: 1, formatVersion: 2 });

    await assertFails(pushRecord({ revision: 2 }));
  });
});

describe('the deletion marker', () => {
  it('cannot be written by a client', async () => {
    await assertFails(pushRecord({ stateFields: { deleted: true } }));
  });

  it('cannot be deleted by a client', async () => {
    await writeAsServer(STATE_PATH, { deleted: true });

    await assertFails(getFirestoreAs().doc(STATE_PATH).delete());
  });

  it.each([1, 2])('blocks a later write at revision %i', async (revision) => {
    await pushRecord();
    await writeAsServer(STATE_PATH, { deleted: true });

    await assertFails(pushRecord({ revision }));
  });
});

describe('server-only data', () => {
  const USAGE_PATH = 'aiUsage/owner_2027-01-19_0';

  it.each([USAGE_PATH, 'users/owner', 'roles/owner', 'plans/owner', 'entitlements/owner'])(
    'cannot be written at %s',
    async (path) => {
      await assertFails(getFirestoreAs().doc(path).set({ ownerId: 'owner', role: 'admin' }));
    },
  );

  it.each(['role', 'plan', 'entitlements'])('cannot be written as the user’s %s collection', async (collection) => {
    await assertFails(pushRecord({ collection }));
  });

  it.each(['role', 'plan', 'entitlements'])('cannot be written as the sync state’s %s field', async (name) => {
    await assertFails(pushRecord({ stateFields: { [name]: 'premium' } }));
  });

  it('cannot be read from aiUsage', async () => {
    await assertFails(getFirestoreAs().doc(USAGE_PATH).get());
  });

  it('cannot be deleted from aiUsage', async () => {
    await writeAsServer(USAGE_PATH, {});

    await assertFails(getFirestoreAs().doc(USAGE_PATH).delete());
  });
});
