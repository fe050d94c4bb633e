import { describe, expect, it } from 'vitest';

import { indexTrades } from '../testing/ruleBuilders';
import { TEST_DATE } from '../testing/time';
import { buildTrade } from '../testing/tradeBuilders';
import { createDayReview } from './dayReview';
import { createLocalBriefing } from './localBriefing';

describe('createLocalBriefing', () => {
  it.each([
    [
      'a winning day',
      [buildTrade({ pnlRupees: 500 }), buildTrade({ pnlRupees: -40, entryTime: '11:00' })],
      'You made ₹460 on 2 trades: 1 win and 1 loss. You kept every rule.',
    ],
    ['a losing day', [buildTrade({ pnlRupees: -900 })], 'You lost ₹900 on 1 trade. You kept every rule.'],
    [
      'a flagged day',
      [
        buildTrade({ qty: 130, entryPrice: 96, exitPrice: 81, stopLoss: 86 }),
        buildTrade({ pnlRupees: 3000, entryTime: '09:36' }),
      ],
      'You made ₹1,050 on 2 trades: 1 win and 1 loss. You let 1 trade run ₹650 past the stop-loss. You took 1 trade too soon after a loss.',
    ],
    [
      'a day with only an open trade',
      [buildTrade({ exitPrice: null })],
      'You opened 1 trade and closed none, so nothing is booked yet.',
    ],
    ['a day with no trades', [], 'No trades logged. Sitting out costs nothing and breaks no rule.'],
  ])('sums up %s', (_title, trades, expected) => {
    expect(createLocalBriefing(createDayReview(indexTrades(trades), TEST_DATE)).summary).toBe(expected);
  });
});
