import type { ReactNode } from 'react';

import { useAtomValue, useSetAtom } from 'jotai';
import Lock from 'lucide-react-native/icons/lock';

import { useRunAction } from '../../state/actions';
import { isLockEnabledAtom, setLockEnabledAtom } from '../../state/appLock';
import { SwitchRow } from '../../ui/SwitchRow';

export function AppLockRow(): ReactNode {
  const isLockEnabled = useAtomValue(isLockEnabledAtom);
  const setLockEnabled = useSetAtom(setLockEnabledAtom);
  const runAction = useRunAction();
  return (
    <SwitchRow
      title="App lock"
      subtitle="Fingerprint, face or passcode after a minute away"
      icon={Lock}
      iconColor="accent"
      value={isLockEnabled}
      onChange={(isEnabled) => runAction(() => setLockEnabled(isEnabled))}
    />
  );
}
