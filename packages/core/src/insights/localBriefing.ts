import type { Flag, FlagType } from '../discipline/flags';
import type { DayReview } from './dayReview';
import type { Briefing } from './schema';

import { groupBy, sumBy } from '../collections/arrays';
import { formatAmount, formatCount } from '../currency/format';
import { isWin } from '../trades/positions';
import { formatPosition } from '../trades/spreads';

const FLAG_TEXTS: Record<FlagType, { headline: string; tip: string }> = {
  revenge: {
    headline: 'you re-entered too fast',
    tip: 'After a loss, step away until your revenge window has passed.',
  },
  stoploss: { headline: 'a stop-loss was missed', tip: 'Treat the stop-loss you planned as final.' },
  overtrading: {
    headline: 'you went past your trade limit',
    tip: 'Close your trading app once you reach your daily limit.',
  },
  dailyloss: { headline: 'you traded past your loss limit', tip: 'When the loss limit is hit, the day is over.' },
};

function describeFlags(type: FlagType, flags: readonly Flag[]): string {
  const trades = formatCount(flags.length, 'trade');
  switch (type) {
    case 'revenge':
      return `You took ${trades} too soon after a loss.`;
    case 'stoploss': {
      const loss = sumBy(flags, (flag) => (flag.type === 'stoploss' ? flag.lossBeyondStop : 0));
      return `You let ${trades} run ${formatAmount(loss)} past the stop-loss.`;
    }
    case 'overtrading':
      return `You took ${trades} more than your limit.`;
    case 'dailyloss':
      return `You took ${trades} after hitting your loss limit.`;
  }
}

function describeResult({ statistics, enteredPositions }: DayReview): string {
  const { netPnl, positionCount, winCount, lossCount } = statistics;
  if (positionCount === 0) {
    return enteredPositions.length > 0
      ? `You opened ${formatCount(enteredPositions.length, 'trade')} and closed none, so nothing is booked yet.`
      : 'No trades logged. Sitting out costs nothing and breaks no rule.';
  }
  const record =
    positionCount > 1 ? `: ${formatCount(winCount, 'win')} and ${formatCount(lossCount, 'loss', 'losses')}` : '';
  const trades = `on ${formatCount(positionCount, 'trade')}${record}.`;
  if (netPnl === 0) return `You broke even ${trades}`;
  return `You ${netPnl > 0 ? 'made' : 'lost'} ${formatAmount(Math.abs(netPnl))} ${trades}`;
}

function describeDayType({ statistics: { positionCount, netPnl } }: DayReview): string {
  if (positionCount === 0) return 'Nothing closed yet';
  if (netPnl === 0) return 'A flat day';
  return netPnl > 0 ? 'A green day' : 'A red day';
}

/** One line, for Home. */
export function createBriefingHeadline(review: DayReview): string {
  if (review.enteredPositions.length + review.closedPositions.length === 0)
    return 'No trades yet. Review your strengths and leaks.';
  const [flag] = review.flags;
  const { netPnl } = review.statistics;
  if (flag) return `${describeDayType(review)}, ${netPnl > 0 ? 'but' : 'and'} ${FLAG_TEXTS[flag.type].headline}.`;
  return `${describeDayType(review)}, ${netPnl < 0 ? 'but' : 'and'} you kept every rule.`;
}

export function createLocalBriefing(review: DayReview): Briefing {
  const flagGroups = [...groupBy(review.flags, (flag) => flag.type)];
  const positionsByPnl = [...review.closedPositions].sort((left, right) => right.pnl - left.pnl);
  const best = positionsByPnl[0];
  const worst = positionsByPnl.at(-1);

  const sentences = [describeResult(review), ...flagGroups.map(([type, flags]) => describeFlags(type, flags))];
  const tips = flagGroups.map(([type]) => FLAG_TEXTS[type].tip);
  if (best && flagGroups.length === 0) {
    sentences.push('You kept every rule.');
    tips.push(
      isWin(review.statistics.netPnl)
        ? 'Note what worked while it is fresh.'
        : 'A loss within your rules is a cost of trading. Don’t chase it.',
    );
  }

  return {
    date: review.date,
    source: 'local',
    summary: sentences.join(' '),
    strengths:
      best && isWin(best.pnl)
        ? [`Your best trade was ${formatPosition(best)}, which made ${formatAmount(best.pnl)}.`]
        : [],
    leaks:
      worst && worst.pnl < 0
        ? [`Your worst trade was ${formatPosition(worst)}, which lost ${formatAmount(-worst.pnl)}.`]
        : [],
    tips,
  };
}
