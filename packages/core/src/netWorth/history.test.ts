import { describe, expect, it } from 'vitest';

import { TEST_DATE } from '../testing/time';
import { buildSnapshot } from '../testing/wealthBuilders';
import { calculateHistory } from './history';

const snapshots = [
  buildSnapshot('2026-12-01', 300),
  buildSnapshot('2026-01-01', -100),
  buildSnapshot('2026-06-01', 200),
];
const inputs = { snapshots, currentTotal: 500, today: TEST_DATE };

describe('calculateHistory', () => {
  it('starts a period at the last total before it, and ends at the current total', () => {
    expect([...calculateHistory(inputs, '2026-10-19').totalByDay.values()]).toEqual([200, 300, 500]);
  });

  it('measures the change from the start of the period', () => {
    expect(calculateHistory(inputs, '2026-10-19')).toMatchObject({
      firstDate: '2026-10-19',
      change: 300,
      changeRatio: 1.5,
    });
  });

  it('gives no percentage from a negative first total', () => {
    expect(calculateHistory(inputs, null)).toMatchObject({ change: 600, changeRatio: null });
  });
});
