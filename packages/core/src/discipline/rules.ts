import type { Transaction } from '../storage/transaction';
import type { DisciplineLimits, DisciplineRules } from './schema';

import { z } from 'zod';

import { createIntegerField, createOptionalField, positiveAmountField } from '../forms/fields';
import { convertDateToDayNumber, getIstDate } from '../time/ist';
import { INITIAL_RULES_ID, MAX_DAILY_TRADE_LIMIT, MAX_REVENGE_WINDOW_MIN } from './schema';

export const DEFAULT_LIMITS: DisciplineLimits = { dailyTradeLimit: 5, revengeWindowMin: 15, dailyLossLimit: null };

export const rulesFormSchema = z.object({
  dailyTradeLimit: createIntegerField(1, MAX_DAILY_TRADE_LIMIT),
  revengeWindowMin: createIntegerField(0, MAX_REVENGE_WINDOW_MIN),
  dailyLossLimit: createOptionalField(positiveAmountField),
  appliesToPastDays: z.boolean(),
});

/** Returns a function that gives the limits in force on an IST day number. */
export function createLimitsLookup(rules: readonly DisciplineRules[]): (dayNumber: number) => DisciplineLimits {
  const periods = rules
    .map(({ id, dailyTradeLimit, revengeWindowMin, dailyLossLimit }) => ({
      firstDayNumber: convertDateToDayNumber(id),
      limits: { dailyTradeLimit, revengeWindowMin, dailyLossLimit },
    }))
    .sort((left, right) => right.firstDayNumber - left.firstDayNumber);
  return (dayNumber) => periods.find((period) => period.firstDayNumber <= dayNumber)?.limits ?? DEFAULT_LIMITS;
}

/** By default the limits apply from today, so past days keep their flags. */
export function saveRules(transaction: Transaction, limits: DisciplineLimits, appliesToPastDays = false): void {
  const id = appliesToPastDays ? INITIAL_RULES_ID : getIstDate(transaction.nowMs);
  for (const rules of transaction.getRecords('disciplineRules')) {
    if (rules.id > id) transaction.deleteRecord('disciplineRules', rules.id);
  }
  transaction.putRecord('disciplineRules', { id, ...limits });
}
