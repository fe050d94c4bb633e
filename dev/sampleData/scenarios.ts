import type { Transaction } from '@niyam/core/storage/transaction';

import { DEFAULT_LIMITS } from '@niyam/core/discipline/rules';
import { completeOnboarding } from '@niyam/core/settings/actions';

import { addSampleExpenses } from './sampleExpenses';
import { addSampleGoals } from './sampleGoals';
import { addSampleHealth } from './sampleHealth';
import { addSampleNetWorth } from './sampleNetWorth';
import { addSampleTrades } from './sampleTrades';

/** The journals that the preview and the tests start from. */
export const SCENARIOS = {
  /** A fresh install. */
  fresh: () => undefined,
  /** Onboarding finished with its defaults, and no other record. */
  empty: (transaction) => completeOnboarding(transaction, DEFAULT_LIMITS, {}),
  /** A year of use. */
  sample(transaction) {
    completeOnboarding(transaction, DEFAULT_LIMITS, { brokerPlan: { broker: 'zerodha' } });
    addSampleTrades(transaction, addSampleGoals(transaction));
    addSampleExpenses(transaction);
    addSampleNetWorth(transaction);
    addSampleHealth(transaction);
  },
} satisfies Record<string, (transaction: Transaction) => void>;

export type ScenarioName = keyof typeof SCENARIOS;
