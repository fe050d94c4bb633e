import * as Keychain from 'react-native-keychain';

import { phoneAuthentication } from './phoneAuthentication';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: {},
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  ERROR_CODE: { STORAGE_ACCESS_ERROR: 'E_STORAGE_ACCESS_ERROR' },
  isPasscodeAuthAvailable: jest.fn().mockResolvedValue(true),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn().mockResolvedValue({ username: 'owner' }),
}));

describe('authenticateOwner', () => {
  it('verifies the owner when the protected item is read', async () => {
    expect(await phoneAuthentication.authenticateOwner()).toBe('verified');
  });

  it('is unavailable on a device without a passcode', async () => {
    jest.mocked(Keychain.isPasscodeAuthAvailable).mockResolvedValueOnce(false);

    expect(await phoneAuthentication.authenticateOwner()).toBe('unavailable');
  });

  it.each([
    ['E_AUTH_CANCELED', 'rejected'],
    ['E_BIOMETRIC_LOCKOUT', 'rejected'],
    ['E_STORAGE_ACCESS_ERROR', 'unavailable'],
  ])('maps the error %s to %s', async (code, expected) => {
    jest.mocked(Keychain.getGenericPassword).mockRejectedValueOnce({ code });

    expect(await phoneAuthentication.authenticateOwner()).toBe(expected);
  });
});
