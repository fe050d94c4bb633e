import type { DisciplineRules } from '../discipline/schema';
import type { Trade } from '../trades/schema';

import { buildFlagIndex } from '../discipline/flagIndex';
import { DEFAULT_LIMITS } from '../discipline/rules';
import { INITIAL_RULES_ID } from '../discipline/schema';
import { buildPositionIndex } from '../trades/positionIndex';

export function buildRules(fields: Partial<DisciplineRules> = {}): DisciplineRules {
  return { id: INITIAL_RULES_ID, updatedAt: 0, deleted: false, ownerId: null, ...DEFAULT_LIMITS, ...fields };
}

export function indexTrades(trades: readonly Trade[], rules: readonly DisciplineRules[] = [buildRules()]) {
  return buildFlagIndex(buildPositionIndex(trades), rules);
}
