import type { HistoryInputs } from '@niyam/core/netWorth/history';

import { atom } from 'jotai';

import { listHoldings } from '@niyam/core/netWorth/holdings';
import { calculateNetWorth } from '@niyam/core/netWorth/snapshots';

import { todayAtom } from './clock';
import { assetsAtom, loansAtom, netWorthSnapshotsAtom } from './collections';

export const holdingsAtom = atom((get) => listHoldings(get(assetsAtom), get(loansAtom)));

export const netWorthAtom = atom((get): HistoryInputs => ({
  currentTotal: calculateNetWorth(get(assetsAtom), get(loansAtom)),
  snapshots: get(netWorthSnapshotsAtom),
  today: get(todayAtom),
}));
