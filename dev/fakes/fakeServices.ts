import type { Services } from '@niyam/app/services/services';
import type { MemoryStorage } from '@niyam/core/testing/memoryStorage';
import type { FakeClock } from '@niyam/core/testing/time';
import type { FakeAuthentication } from './fakeAuthentication';
import type { FakeCloud } from './fakeCloud';
import type { FakeConnectivity } from './fakeConnectivity';
import type { FakeFiles } from './fakeFiles';
import type { FakeNotifications } from './fakeNotifications';

import { createMemoryStorage } from '@niyam/core/testing/memoryStorage';
import { createFakeClock } from '@niyam/core/testing/time';

import { createFakeAuthentication } from './fakeAuthentication';
import { createFakeCloud } from './fakeCloud';
import { createFakeConnectivity } from './fakeConnectivity';
import { createFakeFiles } from './fakeFiles';
import { createFakeNotifications } from './fakeNotifications';

export interface FakeServices extends Services {
  storage: MemoryStorage;
  clock: FakeClock;
  notifications: FakeNotifications;
  files: FakeFiles;
  deviceAuthentication: FakeAuthentication;
  connectivity: FakeConnectivity;
  cloud: FakeCloud;
}

export function createFakeServices(): FakeServices {
  return {
    storage: createMemoryStorage(),
    clock: createFakeClock(),
    notifications: createFakeNotifications(),
    files: createFakeFiles(),
    deviceAuthentication: createFakeAuthentication(),
    connectivity: createFakeConnectivity(),
    cloud: createFakeCloud(),
    haptics: { playImpact: () => undefined, playSelection: () => undefined },
    systemUi: { setTheme: () => undefined },
    splashScreen: { hide: () => Promise.resolve() },
  };
}
