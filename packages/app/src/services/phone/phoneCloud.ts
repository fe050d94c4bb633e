import type { Cloud } from '../cloud';
import type { FirebaseProject } from '../firebase/clients';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createFirebaseClients } from '../firebase/clients';
import { createFirebaseCloud } from '../firebase/firebaseCloud';

export function createPhoneCloud(project: FirebaseProject): Cloud {
  // A separate store keeps the sign-in token out of the journal's raw export.
  const persistence = getReactNativePersistence(createAsyncStorage('auth'));
  return createFirebaseCloud(createFirebaseClients(project, persistence));
}
