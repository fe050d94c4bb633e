import { describe, expect, it } from 'vitest';

import { buildGoal } from '../testing/wealthBuilders';
import { calculateAllocatedAmounts, listActiveAllocations } from './allocation';
import { createGoalFields } from './forms';

describe('calculateAllocatedAmounts', () => {
  it('gives 2300 paise for 2.3% of ₹1,000', () => {
    expect(calculateAllocatedAmounts(1_000_00, [{ goalId: 'car', allocPct: 2.3 }])).toEqual([
      { goalId: 'car', amount: 2300 },
    ]);
  });

  it('rounds down to the paisa', () => {
    expect(calculateAllocatedAmounts(199, [{ goalId: 'car', allocPct: 10 }])).toEqual([{ goalId: 'car', amount: 19 }]);
  });

  it('allocates nothing from a loss', () => {
    expect(calculateAllocatedAmounts(-1_000_00, [{ goalId: 'car', allocPct: 10 }])).toEqual([]);
  });
});

describe('listActiveAllocations', () => {
  it('leaves out achieved, archived and 0% goals', () => {
    const goals = [
      buildGoal({ id: 'car' }),
      buildGoal({ status: 'achieved' }),
      buildGoal({ status: 'archived' }),
      buildGoal({ allocPct: 0 }),
    ];

    expect(listActiveAllocations(goals)).toEqual([{ goalId: 'car', allocPct: 10 }]);
  });

  it('scales a total of 120% down pro rata', () => {
    const allocations = listActiveAllocations([buildGoal({ allocPct: 90 }), buildGoal({ allocPct: 30 })]);

    expect(allocations.map((allocation) => allocation.allocPct)).toEqual([75, 25]);
  });
});

describe('createGoalFields', () => {
  it('limits the default allocation to the free share', () => {
    expect(createGoalFields([buildGoal({ allocPct: 95.7 })], 10).allocPct).toBe('4.3');
  });
});
