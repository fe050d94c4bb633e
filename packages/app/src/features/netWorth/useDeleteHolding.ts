import type { Holding } from '@niyam/core/netWorth/holdings';

import { deleteHolding, saveHolding } from '@niyam/core/netWorth/actions';

import { useDeleteWithUndo } from '../../state/actions';
import { getHoldingNoun } from './classAppearance';

export function useDeleteHolding(): (holding: Holding) => void {
  const deleteWithUndo = useDeleteWithUndo();
  return (holding) =>
    deleteWithUndo({
      collection: holding.class === 'loan' ? 'loans' : 'assets',
      records: [holding],
      title: `Delete this ${getHoldingNoun(holding.class)}?`,
      message: `${holding.name} will no longer count in your net worth. Earlier days in the chart stay as they were.`,
      toastMessage: `${holding.name} deleted`,
      deleteRecord: (transaction) => deleteHolding(transaction, holding.id),
      restoreRecord: (transaction) => saveHolding(transaction, holding, holding.id),
    });
}
