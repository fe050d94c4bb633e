import type { Connectivity } from '@niyam/app/services/services';

export interface FakeConnectivity extends Connectivity {
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      for (const listener of listeners) listener(isOnline);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
  };
}
