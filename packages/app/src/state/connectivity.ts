import { atom, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useServices } from './store';

export const isOnlineAtom = atom(true);

export function useConnectivitySubscription(): void {
  const { connectivity } = useServices();
  const setIsOnline = useSetAtom(isOnlineAtom);
  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity, setIsOnline]);
}
