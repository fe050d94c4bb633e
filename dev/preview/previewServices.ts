import type { AuthenticationResult } from '@niyam/app/services/deviceAuthentication';
import type { Services } from '@niyam/app/services/services';
import type { FaultyStorage } from '@niyam/core/testing/faultyStorage';
import type { FakeServices } from '../fakes/fakeServices';
import type { StorageSeed } from '../sampleData/seedStorage';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createLazyCloud } from '@niyam/app/services/cloud';
import { createFaultyStorage } from '@niyam/core/testing/faultyStorage';

import { createFakeServices } from '../fakes/fakeServices';
import { browserFiles } from './browserFiles';

export interface PreviewServices extends Services {
  storage: FaultyStorage;
  notifications: FakeServices['notifications'];
  connectivity: FakeServices['connectivity'];
}

/** What a browser test sets before the page loads. */
export interface PreviewOptions {
  /** Applied when the URL has a `scenario` parameter. */
  seed?: StorageSeed;
  /** Freezes the app's clock. */
  nowMs?: number;
  /** False simulates a build with no Firebase configuration. */
  hasFirebaseProject?: boolean;
  /** The answer of the fingerprint or passcode prompt. */
  authenticationResult?: AuthenticationResult;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    previewServices: PreviewServices;
  }
}

export function createPreviewServices({
  nowMs,
  hasFirebaseProject = true,
  authenticationResult = 'verified',
}: PreviewOptions): PreviewServices {
  const fakeServices = createFakeServices();
  fakeServices.deviceAuthentication.result = authenticationResult;
  const cloud = createLazyCloud(async () =>
    (await import('./browserCloud')).createBrowserCloud(fakeServices.connectivity),
  );
  return {
    ...fakeServices,
    cloud: hasFirebaseProject ? cloud : null,
    storage: createFaultyStorage(createAsyncStorage('journal')),
    clock: { getTime: () => nowMs ?? Date.now() },
    files: browserFiles,
  };
}
