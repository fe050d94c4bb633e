import type { Cloud } from '@niyam/app/services/cloud';
import type { Connectivity } from '@niyam/app/services/services';

import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseClients } from '@niyam/app/services/firebase/clients';
import { createFirebaseCloud } from '@niyam/app/services/firebase/firebaseCloud';

import { emulatorProject } from '../emulators/emulatorProject';

/** Makes `fetch` fail as it does in airplane mode, so that the SDK's own errors reach the app. */
function blockFetchWhileOffline(connectivity: Connectivity): void {
  const onlineFetch = window.fetch.bind(window);
  connectivity.subscribe((isOnline) => {
    window.fetch = isOnline ? onlineFetch : (): Promise<never> => Promise.reject(new TypeError('Failed to fetch'));
  });
}

/** The app's Firebase services on the emulators, with the session in `localStorage`. */
export function createBrowserCloud(connectivity: Connectivity): Cloud {
  blockFetchWhileOffline(connectivity);
  return createFirebaseCloud(createFirebaseClients(emulatorProject, browserLocalPersistence));
}
