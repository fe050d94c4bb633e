import type { AuthenticationResult, DeviceAuthentication } from '../deviceAuthentication';

import * as Keychain from 'react-native-keychain';

import SecureWindow from './specs/NativeSecureWindow';

const { ERROR_CODE } = Keychain;

const ITEM_OPTIONS = {
  service: 'app.niyam.journal.lock',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM,
  authenticationPrompt: { title: 'Unlock Niyam' },
};

/** Faults of the keystore, which no retry by the owner would fix. Every other error keeps the app locked. */
const UNAVAILABLE_CODES: unknown[] = [
  ERROR_CODE.PASSCODE_NOT_SET,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INVALID_PARAMETERS,
  ERROR_CODE.INTERNAL_ERROR,
];

/** The item only triggers the prompt. It encrypts no data, and is replaced each time, so an invalidated key is harmless. */
async function authenticateOwner(): Promise<AuthenticationResult> {
  try {
    if (!(await Keychain.isPasscodeAuthAvailable())) return 'unavailable';
    await Keychain.resetGenericPassword(ITEM_OPTIONS);
    // Android prompts for the write and accepts that for the read; iOS prompts for the read.
    await Keychain.setGenericPassword('owner', 'unused', ITEM_OPTIONS);
    return (await Keychain.getGenericPassword(ITEM_OPTIONS)) ? 'verified' : 'rejected';
  } catch (error) {
    return UNAVAILABLE_CODES.includes((error as { code?: unknown }).code) ? 'unavailable' : 'rejected';
  }
}

export const phoneAuthentication: DeviceAuthentication = {
  authenticateOwner,
  setWindowSecure: (isSecure) => SecureWindow?.setSecure(isSecure),
};
