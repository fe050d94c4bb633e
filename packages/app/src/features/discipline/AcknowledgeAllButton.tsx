import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';

import { formatCount } from '@niyam/core/currency/format';
import { acknowledgeFlags, reopenFlags } from '@niyam/core/discipline/acknowledgements';

import { useCommitAction, useRunAction } from '../../state/actions';
import { useToast } from '../../state/feedback';
import { useRecordStore } from '../../state/store';
import { TextButton } from '../../ui/Button';

export function AcknowledgeAllButton({ flags }: { flags: readonly Flag[] }): ReactNode {
  const store = useRecordStore();
  const runAction = useRunAction();
  const commitAction = useCommitAction();
  const showToast = useToast();

  async function acknowledgeAllFlags(): Promise<void> {
    await store.runTransaction((transaction) => acknowledgeFlags(transaction, flags));
    showToast({
      message: `${formatCount(flags.length, 'flag')} acknowledged`,
      action: { label: 'Undo', onPress: () => commitAction((transaction) => reopenFlags(transaction, flags)) },
    });
  }

  return flags.length > 0 && <TextButton label="Acknowledge all" onPress={() => runAction(acknowledgeAllFlags)} />;
}
