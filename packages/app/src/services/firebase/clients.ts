import type { FirebaseOptions } from 'firebase/app';
import type { Auth, Persistence } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@niyam/core/sync/protocol';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** Belongs to an app without Auth, so its calls carry no ID token. */
  anonymousFunctions: Functions;
}

export interface FirebaseProject {
  options: FirebaseOptions;
  /** Runs before the first request. */
  configureClients?: (clients: FirebaseClients) => void;
}

/** Auth stores its session under a key that contains `appName`. */
export function createFirebaseClients(
  { options, configureClients }: FirebaseProject,
  persistence: Persistence,
  appName = 'niyam',
): FirebaseClients {
  // By default Firestore writes a failed request to the device's log, with the journal records that it contains.
  setLogLevel('silent');
  const app = initializeApp(options, appName);
  const clients = {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    anonymousFunctions: getFunctions(initializeApp(options, `${appName}-anonymous`), FUNCTIONS_REGION),
  };
  configureClients?.(clients);
  return clients;
}
