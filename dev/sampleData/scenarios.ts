import type { Transaction } from '@niyam/core/storage/transaction';

import { buildFlagIndex } from '@niyam/core/discipline/flagIndex';
import { DEFAULT_LIMITS } from '@niyam/core/discipline/rules';
import { completeOnboarding } from '@niyam/core/settings/actions';
import { getDayNumber } from '@niyam/core/time/ist';
import { buildPositionIndex } from '@niyam/core/trades/positionIndex';

import { addSampleExpenses } from './sampleExpenses';
import { addSampleGoals } from './sampleGoals';
import { addSampleHealth } from './sampleHealth';
import { addSampleNetWorth } from './sampleNetWorth';
import { addSampleTrades } from './sampleTrades';

function acknowledgeEarlierFlags(transaction: Transaction): void {
  const positionIndex = buildPositionIndex(transaction.getRecords('trades'));
  for (const { id, dayNumber } of buildFlagIndex(positionIndex, transaction.getRecords('disciplineRules')).flags) {
    if (dayNumber < getDayNumber(transaction.nowMs)) transaction.putRecord('flagAcknowledgements', { id });
  }
}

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
    acknowledgeEarlierFlags(transaction);
    addSampleExpenses(transaction);
    addSampleNetWorth(transaction);
    addSampleHealth(transaction);
  },
} satisfies Record<string, (transaction: Transaction) => void>;

export type ScenarioName = keyof typeof SCENARIOS;
