import type { Flag, FlagType } from '../discipline/flags';
import type { GoalContribution } from '../goals/contributions';
import type { Goal } from '../goals/goals';
import type { HealthDay } from '../health/healthDays';
import type { JournalReader } from '../storage/snapshot';
import type { Trade } from '../trades/schema';

import { buildFlagIndex } from '../discipline/flagIndex';
import { formatFlagDetail } from '../discipline/flagText';
import { buildAllocationTotals } from '../goals/allocationTotals';
import { listAutoContributions } from '../goals/contributions';
import { deriveGoals } from '../goals/goals';
import { listHealthDays } from '../health/healthDays';
import { convertDayNumberToDate } from '../time/ist';
import { buildPositionIndex } from '../trades/positionIndex';

interface DisciplineFlag extends Pick<Trade, 'id' | 'updatedAt' | 'deleted' | 'ownerId'> {
  tradeId: string;
  type: FlagType;
  date: string;
  detail: string;
  acknowledged: boolean;
}

interface DerivedRecords {
  goals: Goal[];
  autoContributions: GoalContribution[];
  disciplineFlags: DisciplineFlag[];
  healthDays: HealthDay[];
}

function convertToDisciplineFlag(reader: JournalReader, flag: Flag): DisciplineFlag {
  const acknowledgement = reader.getRecord('flagAcknowledgements', flag.id);
  return {
    id: flag.id,
    tradeId: flag.trade.id,
    type: flag.type,
    date: convertDayNumberToDate(flag.dayNumber),
    detail: formatFlagDetail(flag),
    acknowledged: acknowledgement !== undefined,
    updatedAt: Math.max(flag.trade.updatedAt, acknowledgement?.updatedAt ?? 0),
    deleted: false,
    ownerId: flag.trade.ownerId,
  };
}

/** The records that the app computes instead of storing. */
export function deriveRecords(reader: JournalReader): DerivedRecords {
  const positionIndex = buildPositionIndex(reader.getRecords('trades'));
  const { flags } = buildFlagIndex(positionIndex, reader.getRecords('disciplineRules'));
  const allocationTotals = buildAllocationTotals(positionIndex.closedPositions);
  const goals = deriveGoals(reader.getRecords('goals'), reader.getRecords('goalContributions'), allocationTotals);
  return {
    goals,
    autoContributions: listAutoContributions(goals, positionIndex.closedPositions),
    disciplineFlags: flags.map((flag) => convertToDisciplineFlag(reader, flag)),
    healthDays: listHealthDays(reader.getRecords('healthEntries')),
  };
}
