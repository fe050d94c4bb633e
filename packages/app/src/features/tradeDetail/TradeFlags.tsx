import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';

import { useAtomValue } from 'jotai';

import { acknowledgeFlags } from '@niyam/core/discipline/acknowledgements';

import { useCommitAction } from '../../state/actions';
import { acknowledgedFlagIdsAtom } from '../../state/flags';
import { FlagBanner } from '../../ui/trades/FlagBanner';

export function TradeFlags({ flags }: { flags: readonly Flag[] }): ReactNode {
  const acknowledgedIds = useAtomValue(acknowledgedFlagIdsAtom);
  const commitAction = useCommitAction();
  return flags.map((flag) => {
    const action = {
      label: 'Acknowledge',
      onPress: () => commitAction((transaction) => acknowledgeFlags(transaction, [flag])),
    };
    return <FlagBanner key={flag.id} flag={flag} action={acknowledgedIds.has(flag.id) ? undefined : action} />;
  });
}
