import type { AuthenticationResult, DeviceAuthentication } from '@niyam/app/services/deviceAuthentication';

export interface FakeAuthentication extends DeviceAuthentication {
  result: AuthenticationResult;
  isWindowSecure: boolean;
}

export function createFakeAuthentication(): FakeAuthentication {
  const fake: FakeAuthentication = {
    result: 'verified',
    isWindowSecure: false,
    authenticateOwner: () => Promise.resolve(fake.result),
    setWindowSecure(isSecure) {
      fake.isWindowSecure = isSecure;
    },
  };
  return fake;
}
