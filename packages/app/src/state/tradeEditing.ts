import type { Getter } from 'jotai';
import type { Transaction } from '@niyam/core/storage/transaction';
import type { TradeEditContext } from '@niyam/core/trades/applyTradeEdit';

import { atom, useAtomValue, useSetAtom } from 'jotai';

import { findLotSize } from '@niyam/core/trades/lotSize';

import { currentMinuteAtom } from './clock';
import { settingsAtom } from './collections';
import { activeAllocationsAtom } from './goals';
import { recordStoreAtom } from './store';

type TradeAction<Result> = (transaction: Transaction, context: TradeEditContext) => Result;
type TradeTransactionRunner = <Result>(action: TradeAction<Result>) => Promise<Result>;

function getEditContext(get: Getter, nowMs: number): TradeEditContext {
  return { nowMs, brokerPlan: get(settingsAtom).brokerPlan, allocations: get(activeAllocationsAtom) };
}

export const tradeEditContextAtom = atom((get) => getEditContext(get, get(currentMinuteAtom)));

// The context is read inside the queue, so a goal that the previous save achieved receives nothing from this one.
export const runTradeTransactionAtom = atom(null, (get, _set, action: TradeAction<unknown>) =>
  get(recordStoreAtom).runTransaction((transaction) => action(transaction, getEditContext(get, transaction.nowMs))),
);

export function useTradeTransaction(): TradeTransactionRunner {
  // An atom's type cannot be generic in `Result`.
  return useSetAtom(runTradeTransactionAtom) as TradeTransactionRunner;
}

export function useLotSize(contract: Parameters<typeof findLotSize>[0]): number | null {
  return findLotSize(contract, useAtomValue(settingsAtom).stockLotSizes);
}
