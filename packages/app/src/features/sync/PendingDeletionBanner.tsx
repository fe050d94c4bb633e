import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { deviceStateAtom } from '../../state/collections';
import { Banner } from '../../ui/Banner';
import { useSyncActivity } from './syncState';

export function PendingDeletionBanner(): ReactNode {
  const { deletionPending } = useAtomValue(deviceStateAtom);
  const { phase } = useSyncActivity();
  if (!deletionPending || phase === 'deleting') return null;
  return <Banner message="Deleting your account didn’t finish. To try again, choose Delete account." />;
}
