import type { ReactNode } from 'react';

import { useAtomValue, useSetAtom } from 'jotai';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';

import { isContentCoveredAtom, isLockedAtom, unlockAppAtom } from '../state/appLock';
import { createThemedStyles } from '../theme/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Logo } from './Logo';

/** Hides `children` behind the lock screen. They stay mounted, so a half-filled form survives the lock. */
export function LockCover({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isCovered = useAtomValue(isContentCoveredAtom);
  const isLocked = useAtomValue(isLockedAtom);
  const unlockApp = useSetAtom(unlockAppAtom);
  const logo = <Logo size={72} />;
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && (
        <View style={styles.cover}>
          {isLocked ? (
            <EmptyState
              illustration={logo}
              title="Niyam is locked"
              hint="Use your fingerprint, face or phone passcode."
            >
              <Button label="Unlock" icon={LockOpen} onPress={() => void unlockApp()} />
            </EmptyState>
          ) : (
            logo
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flex: 1, pointerEvents: 'box-none' },
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
