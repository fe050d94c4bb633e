import type { ImportChoices } from '@niyam/core/tradebook/planning/choices';
import type { ImportPlan } from '@niyam/core/tradebook/planning/planImport';
import type { Tradebook } from '@niyam/core/tradebook/reading/parseTradebook';

import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { planImport } from '@niyam/core/tradebook/planning/planImport';
import { createProgressReporter } from '@niyam/core/tradebook/progress';

import { tradesAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';

interface PlanState {
  /** The last finished plan, which stays on screen while the next one is calculated. */
  plan: ImportPlan | null;
  planError: unknown;
  /** Of the first plan only. */
  progress: number;
}

/** Plans again whenever `choices` or the stored trades change. */
export function useImportPlan(tradebook: Tradebook, choices: ImportChoices): PlanState & { isPlanCurrent: boolean } {
  const store = useRecordStore();
  const trades = useAtomValue(tradesAtom);
  const [state, setState] = useState<PlanState>({ plan: null, planError: null, progress: 0 });

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const reportProgress = createProgressReporter(signal, (progress) =>
      setState((previous) => (previous.plan ? previous : { ...previous, progress })),
    );

    function updateState(changes: Partial<PlanState>): void {
      if (!signal.aborted) setState((previous) => ({ ...previous, ...changes }));
    }

    planImport(store, tradebook, choices, reportProgress).then(
      (plan) => updateState({ plan, planError: null }),
      (error: unknown) => updateState({ planError: error }),
    );
    return () => abortController.abort();
  }, [choices, store, tradebook, trades]);

  return { ...state, isPlanCurrent: state.plan?.choices === choices && state.plan.baseTrades === trades };
}
