import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { deviceStateAtom } from '../../state/collections';
import { Banner } from '../../ui/Banner';
import { useSyncActivity } from './syncState';

export function DeletionBanner(): ReactNode {
  const { deletionPending } = useAtomValue(deviceStateAtom);
  const { phase } = useSyncActivity();
  if (phase === 'deleting') return <Banner message="Deleting your account. This can take a minute." color="loss" />;
  if (!deletionPending) return null;
  return <Banner message="Deleting your account didn’t finish. To try again, choose Delete account." />;
}
