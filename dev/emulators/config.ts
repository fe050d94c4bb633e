import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const PROJECT_ID = 'demo-niyam';

export const EMULATORS = firebaseConfig.emulators;

export const TEST_LOGIN = { uid: 'test-trader', email: 'trader@example.com', password: 'niyam-test' };

export function formatAddress({ host, port }: { host: string; port: number }): string {
  return `${host}:${port}`;
}

/** Points the Admin SDK at the emulators, and stops it from probing for a cloud metadata server. */
export const ADMIN_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  FIREBASE_AUTH_EMULATOR_HOST: formatAddress(EMULATORS.auth),
  FIRESTORE_EMULATOR_HOST: formatAddress(EMULATORS.firestore),
};
