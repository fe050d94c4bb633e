import type { CloudErrorReason } from '../sync/cloudError';
import type { SyncCloud } from '../sync/protocol';

import { CloudError } from '../sync/cloudError';

type RequestName = keyof SyncCloud;

/** One device's connection to a cloud. Each fault replaces the one set before. */
export interface FaultyCloud extends SyncCloud {
  requestNames: RequestName[];
  /** `interceptor` decides whether and when each request is sent. */
  interceptRequests: (interceptor: Interceptor) => void;
  /** Fails each request named `name` before it reaches the server, after letting `skipCount` of them through. */
  failRequests: (name: RequestName, reason: CloudErrorReason, skipCount?: number) => void;
  /** The next request named `name` takes effect, and then rejects. */
  dropNextResponse: (name: RequestName) => void;
  /** Resolves once a request named `name` has taken effect, to a function that delivers the held responses. */
  holdResponses: (name: RequestName) => Promise<() => void>;
  clearFaults: () => void;
}

type Interceptor = (name: RequestName, send: () => Promise<unknown>) => Promise<unknown>;

const sendUnchanged: Interceptor = (_name, send) => send();

export function createFaultyCloud(cloud: SyncCloud): FaultyCloud {
  const requestNames: RequestName[] = [];
  let currentInterceptor = sendUnchanged;

  function wrapMethod<Args extends unknown[], Result>(name: RequestName, method: (...args: Args) => Promise<Result>) {
    return (...args: Args) => {
      requestNames.push(name);
      return currentInterceptor(name, () => method(...args)) as Promise<Result>;
    };
  }

  function interceptRequests(interceptor: Interceptor) {
    currentInterceptor = interceptor;
  }

  function interceptByName(
    name: RequestName,
    handle: (send: () => Promise<unknown>, index: number) => Promise<unknown>,
  ) {
    let matchCount = 0;
    interceptRequests((requestName, send) => (requestName === name ? handle(send, matchCount++) : send()));
  }

  return {
    createAccount: wrapMethod('createAccount', cloud.createAccount),
    signIn: wrapMethod('signIn', cloud.signIn),
    signOut: wrapMethod('signOut', cloud.signOut),
    sendPasswordReset: wrapMethod('sendPasswordReset', cloud.sendPasswordReset),
    deleteAccount: wrapMethod('deleteAccount', cloud.deleteAccount),
    readSyncState: wrapMethod('readSyncState', cloud.readSyncState),
    readPage: wrapMethod('readPage', cloud.readPage),
    commitBatch: wrapMethod('commitBatch', cloud.commitBatch),
    requestNames,
    interceptRequests,
    clearFaults: () => interceptRequests(sendUnchanged),
    failRequests(name, reason, skipCount = 0) {
      interceptByName(name, (send, index) => (index < skipCount ? send() : Promise.reject(new CloudError(reason))));
    },
    dropNextResponse(name) {
      interceptByName(name, async (send, index) => {
        const response = await send();
        if (index === 0) throw new CloudError('offline');
        return response;
      });
    },
    holdResponses(name) {
      let releaseResponses = () => {};
      const release = new Promise<void>((resolve) => (releaseResponses = resolve));
      return new Promise((resolve) => {
        interceptByName(name, async (send) => {
          const response = await send();
          resolve(releaseResponses);
          await release;
          return response;
        });
      });
    },
  };
}
