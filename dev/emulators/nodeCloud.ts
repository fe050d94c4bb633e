import type { Cloud } from '@niyam/app/services/cloud';
import type { Credentials } from '@niyam/core/sync/protocol';

import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseClients } from '@niyam/app/services/firebase/clients';
import { createFirebaseCloud } from '@niyam/app/services/firebase/firebaseCloud';
import { createId } from '@niyam/core/records/fields';

import { TEST_LOGIN } from './config';
import { emulatorProject } from './emulatorProject';

/** The app's Firebase services on the emulators. Each call is a separate device, with its own session. */
export function createNodeCloud(): Cloud {
  return createFirebaseCloud(createFirebaseClients(emulatorProject, inMemoryPersistence, createId()));
}

/** Credentials that no account has yet. */
export function createUniqueCredentials(): Credentials {
  return { email: `trader.${createId().slice(0, 6)}@example.com`, password: TEST_LOGIN.password };
}
