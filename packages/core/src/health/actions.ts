import type { Transaction } from '../storage/transaction';
import type { GymSessionValues } from './forms';
import type { HealthEntry } from './schema';

import { formatInteger } from '../currency/format';
import { UserFacingError } from '../errors';
import { createId } from '../records/fields';
import { HEALTH_LIMITS } from './schema';

const METRIC_UNITS = { water: 'glasses', steps: 'steps' };

function getEntryId(date: string, metric: HealthEntry['metric']): string {
  return `${date}_${metric}`;
}

export function saveHealthEntry(
  transaction: Transaction,
  date: string,
  metric: HealthEntry['metric'],
  value: number,
): void {
  if (value > HEALTH_LIMITS[metric]) {
    throw new UserFacingError(`The limit is ${formatInteger(HEALTH_LIMITS[metric])} ${METRIC_UNITS[metric]} a day.`);
  }
  transaction.putRecord('healthEntries', { id: getEntryId(date, metric), date, metric, value });
}

/** Reads the count inside the transaction, so that every tap in a quick series counts. */
export function adjustWater(transaction: Transaction, date: string, step: 1 | -1): void {
  const glassCount = transaction.getRecord('healthEntries', getEntryId(date, 'water'))?.value ?? 0;
  saveHealthEntry(transaction, date, 'water', Math.max(0, glassCount + step));
}

export function saveGymSession(transaction: Transaction, values: GymSessionValues, id = createId()): void {
  transaction.putRecord('gymSessions', { id, ...values });
}
