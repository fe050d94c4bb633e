import type { FirebaseProject } from '@niyam/app/services/firebase/clients';

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { EMULATORS, formatAddress, PROJECT_ID } from './config';

export const emulatorProject: FirebaseProject = {
  options: { projectId: PROJECT_ID, apiKey: 'emulator' },
  configureClients({ auth, firestore, functions, anonymousFunctions }) {
    connectAuthEmulator(auth, `http://${formatAddress(EMULATORS.auth)}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, EMULATORS.firestore.host, EMULATORS.firestore.port);
    for (const client of [functions, anonymousFunctions]) {
      connectFunctionsEmulator(client, EMULATORS.functions.host, EMULATORS.functions.port);
    }
  },
};
