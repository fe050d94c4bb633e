import { openTestDevice } from '@niyam/core/testing/testDevice';

import { createNodeCloud, createUniqueCredentials } from '../emulators/nodeCloud';

/** Two devices signed in to one new account on the emulators. Neither has synced. */
export async function openEmulatorDevicePair() {
  const credentials = createUniqueCredentials();
  const deviceA = await openTestDevice(createNodeCloud());
  const deviceB = await openTestDevice(createNodeCloud());
  await deviceA.createAccount(credentials);
  await deviceB.signIn(credentials);
  return { deviceA, deviceB, credentials, uid: deviceA.store.getDeviceState().account!.uid };
}
