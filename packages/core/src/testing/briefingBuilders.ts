import type { BriefingRequest } from '../insights/briefingProtocol';

import { createId } from '../records/fields';

/** A winning day from a new installation, whose top tag is `tag`. */
export function buildBriefingRequest(tag = 'Breakout'): BriefingRequest {
  return {
    installationId: createId(),
    date: '2027-01-19',
    dailyStats: {
      tradeCount: 3,
      winCount: 2,
      lossCount: 1,
      netPnl: 4_286_00,
      charges: 180_00,
      averageWin: 2_713_00,
      averageLoss: -1_140_00,
    },
    flagCounts: { overtrading: 0, revenge: 1, stoploss: 0, dailyloss: 0 },
    winRate: 0.541,
    topTags: [{ tag, tradeCount: 96, winRate: 0.64 }],
  };
}
