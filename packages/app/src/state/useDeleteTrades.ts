import type { Trade } from '@niyam/core/trades/schema';

import { deleteTrade } from '@niyam/core/trades/actions';
import { formatContract } from '@niyam/core/trades/contract';

import { useDeleteWithUndo } from './actions';

/** Deletes one trade, or every leg of a spread, after a confirmation. */
export function useDeleteTrades(): (trades: readonly Trade[]) => void {
  const deleteWithUndo = useDeleteWithUndo();
  return (trades) =>
    deleteWithUndo({
      collection: 'trades',
      records: trades,
      deleteRecord: deleteTrade,
      title: trades.length > 1 ? 'Delete this spread?' : 'Delete this trade?',
      message: `${trades.map(formatContract).join(', ')} will leave your stats, flags and goals.`,
      toastMessage: trades.length > 1 ? 'Spread deleted' : 'Trade deleted',
    });
}
