import type { Atom } from 'jotai';

import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useState } from 'react';

/** Like `useAtomValue`, but it keeps its last value while the screen is covered, so the atom is not recomputed then. */
export function useFocusedAtomValue<Value extends object>(valueAtom: Atom<Value>): Value {
  const atomStore = useStore();
  const [value, setValue] = useState(() => atomStore.get(valueAtom));
  useFocusEffect(
    useCallback(() => {
      const updateValue = (): void => setValue(atomStore.get(valueAtom));
      updateValue();
      return atomStore.sub(valueAtom, updateValue);
    }, [atomStore, valueAtom]),
  );
  return value;
}
