import { describe, expect, it } from 'vitest';

import { createRandom } from '../testing/random';
import { indexTrades } from '../testing/ruleBuilders';
import { buildTrade } from '../testing/tradeBuilders';
import { addToDate } from '../time/calendar';
import { serializeTimeOfDay } from '../time/timeOfDay';
import { calculateFindings } from './findings';
import { listObservations } from './observations';

const JOURNAL_COUNT = 200;
const METADATA = { updatedAt: 0, deleted: false, ownerId: null } as const;
const DATES = Array.from({ length: 100 }, (_, index) =>
  addToDate('2026-06-01', index + 2 * Math.floor(index / 5), 'days'),
);

/** 400 trades that win 55% of the time, within ±50% of ₹1,000. The 80 tagged "Fade" win at `fadeWinRate`. */
function simulateFindings(seed: number, fadeWinRate: number) {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: readonly Item[]) => items[Math.floor(getRandom() * items.length)]!;

  const trades = Array.from({ length: 400 }, (_, index) => {
    const date = pickItem(DATES);
    const isFade = index < 80;
    const side = pickItem(['long', 'short'] as const);
    const pnl = Math.round(500 + 1000 * getRandom()) * (getRandom() < (isFade ? fadeWinRate : 0.55) ? 1 : -1);
    const entryMinute = 555 + Math.floor(360 * getRandom());
    return buildTrade({
      id: String(index),
      side,
      underlying: pickItem(['NIFTY', 'SENSEX', 'BANKNIFTY']),
      instrumentType: pickItem(['index_option', 'index_future'] as const),
      optionType: pickItem(['CE', 'PE'] as const),
      expiry: getRandom() < 0.2 ? date : '2026-12-29',
      tags: [isFade ? 'Fade' : pickItem(['Breakout', 'Pullback', 'Scalp'])],
      entryPrice: 5000,
      exitPrice: 5000 + (side === 'long' ? pnl : -pnl),
      entryTime: `${date} ${serializeTimeOfDay(entryMinute)}`,
      exitTime: `${date} ${serializeTimeOfDay(entryMinute + pickItem([2, 15, 60, 150]))}`,
    });
  });
  const habits = {
    waterTarget: 8,
    gymSessions: DATES.filter(() => getRandom() < 0.5).map((date) => ({
      ...METADATA,
      id: date,
      date,
      workout: 'Run',
      minutes: 30,
      notes: '',
    })),
    healthEntries: DATES.map((date) => ({
      ...METADATA,
      id: date,
      date,
      metric: 'water' as const,
      value: pickItem([5, 9]),
    })),
  };

  const { positionIndex, flags } = indexTrades(trades);
  const { strengths, leaks } = calculateFindings(listObservations(positionIndex, null, habits), flags);
  return [...strengths, ...leaks].filter((finding) => finding.certainty === 'confirmed');
}

function simulateJournals(fadeWinRate: number) {
  return Array.from({ length: JOURNAL_COUNT }, (_, seed) => simulateFindings(seed, fadeWinRate));
}

describe('pattern confirmation on 200 seeded journals', () => {
  it('confirms a pattern in at most 10% of journals with no real effect', () => {
    expect(simulateJournals(0.55).filter((findings) => findings.length > 0).length).toBeLessThanOrEqual(20);
  });

  it('confirms a segment that wins 25% against 55% in at least 90% of journals', () => {
    expect(
      simulateJournals(0.25).filter((findings) => findings.some(({ title }) => title === 'Tagged Fade')).length,
    ).toBeGreaterThanOrEqual(180);
  });
});
