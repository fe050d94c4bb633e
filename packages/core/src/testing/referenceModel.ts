/**
 * A brute-force model of statistics and flags. It shares no code with the app: it keeps no index, compares every pair
 * of positions, takes P&L from fills and takes IST dates from `Intl`.
 */
import type { DisciplineRules } from '../discipline/schema';
import type { Trade } from '../trades/schema';

interface OrderedEvent {
  at: number;
  createdAt: number;
  id: string;
}

interface ModelPosition {
  firstLeg: Trade;
  lastLeg: Trade;
  entry: OrderedEvent;
  /** Like `pnl`, meaningful only when `isClosed`. */
  exit: OrderedEvent;
  isClosed: boolean;
  pnl: number;
  charges: number;
}

const IST_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Kolkata' });

const formatIstDate = (timeMs: number) => IST_DATE_FORMAT.format(timeMs);
const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
const calculateMean = (values: number[]) => (values.length > 0 ? Math.round(sumValues(values) / values.length) : null);
const listRunningSums = (values: number[]) => values.map((_, index) => sumValues(values.slice(0, index + 1)));
const listPnls = (positions: ModelPosition[]) => positions.map((position) => position.pnl);
const getEntry = ({ fills, createdAt, id }: Trade) => ({ at: fills[0]!.at, createdAt, id });
const getExit = ({ fills, createdAt, id }: Trade) => ({ at: fills.at(-1)!.at, createdAt, id });

function compareEvents(left: OrderedEvent, right: OrderedEvent) {
  return (
    left.at - right.at || left.createdAt - right.createdAt || Number(left.id > right.id) - Number(left.id < right.id)
  );
}

function subtractBuysFromSells({ fills }: Trade, field: 'qty' | 'value') {
  return sumValues(fills.map((fill) => (fill.side === 'sell' ? fill[field] : -fill[field])));
}

function listPositions(trades: readonly Trade[]): ModelPosition[] {
  return [...new Set(trades.map((trade) => trade.spreadId ?? trade.id))].map((id) => {
    const legs = trades.filter((trade) => (trade.spreadId ?? trade.id) === id);
    const firstLeg = [...legs].sort((left, right) => compareEvents(getEntry(left), getEntry(right)))[0]!;
    const lastLeg = [...legs].sort((left, right) => compareEvents(getExit(left), getExit(right))).at(-1)!;
    const charges = sumValues(legs.map((leg) => leg.charges));
    return {
      firstLeg,
      lastLeg,
      entry: { ...getEntry(firstLeg), id },
      exit: { at: getExit(lastLeg).at, createdAt: firstLeg.createdAt, id },
      isClosed: legs.every((leg) => subtractBuysFromSells(leg, 'qty') === 0),
      pnl: sumValues(legs.map((leg) => subtractBuysFromSells(leg, 'value'))) - charges,
      charges,
    };
  });
}

function listClosedPositions(trades: readonly Trade[]) {
  return listPositions(trades)
    .filter((position) => position.isClosed)
    .sort((left, right) => compareEvents(left.exit, right.exit));
}

export function calculateModelStatistics(trades: readonly Trade[]) {
  const positions = listClosedPositions(trades);
  const pnls = listPnls(positions);
  const wins = pnls.filter((pnl) => pnl > 0);
  const losses = pnls.filter((pnl) => pnl <= 0);
  const profitFactor = sumValues(wins) / Math.abs(sumValues(losses));
  const equities = [0, ...listRunningSums(pnls)];
  const results = pnls.map((pnl) => (pnl > 0 ? 'W' : 'L')).join('');
  const winStreaks = results.split('L').map((streak) => streak.length);
  const lossStreaks = results.split('W').map((streak) => streak.length);
  return {
    positionCount: pnls.length,
    winCount: wins.length,
    lossCount: losses.length,
    winRate: wins.length / Math.max(1, pnls.length),
    netPnl: sumValues(pnls),
    profitFactor: Number.isNaN(profitFactor) ? null : profitFactor,
    averageWin: calculateMean(wins),
    averageLoss: calculateMean(losses),
    expectancy: calculateMean(pnls),
    currentStreak: winStreaks.at(-1)! - lossStreaks.at(-1)!,
    longestWinStreak: Math.max(...winStreaks),
    longestLossStreak: Math.max(...lossStreaks),
    maxDrawdown: Math.min(...equities.map((equity, index) => equity - Math.max(...equities.slice(0, index + 1)))),
    charges: sumValues(positions.map((position) => position.charges)),
  };
}

export function listModelDays(trades: readonly Trade[]) {
  const positions = listClosedPositions(trades).map((position) => ({
    ...position,
    date: formatIstDate(position.exit.at),
  }));
  return [...new Set(positions.map(({ date }) => date))].map((date) => {
    const pnls = listPnls(positions.filter((position) => position.date === date));
    const equity = sumValues(listPnls(positions.filter((position) => position.date <= date)));
    return { date, pnl: sumValues(pnls), equity, positionCount: pnls.length };
  });
}

function listEntryFlags(
  { entry, firstLeg }: ModelPosition,
  positions: ModelPosition[],
  rules: readonly DisciplineRules[],
) {
  const date = formatIstDate(entry.at);
  const limits = rules.filter(({ id }) => id <= date).reduce((latest, next) => (next.id > latest.id ? next : latest));
  const enteredBefore = positions.filter((other) => compareEvents(other.entry, entry) < 0);
  const closedBefore = enteredBefore
    .filter((other) => firstLeg.fills[0]!.hasTime && other.isClosed && other.exit.at <= entry.at)
    .sort((left, right) => compareEvents(left.exit, right.exit));
  const flags = [];

  const tradeNumber = enteredBefore.filter((other) => formatIstDate(other.entry.at) === date).length + 1;
  if (tradeNumber > limits.dailyTradeLimit) flags.push({ id: `${firstLeg.id}_overtrading`, date, tradeNumber });

  const trigger = closedBefore
    .filter(({ pnl, exit }) => pnl <= 0 && entry.at - exit.at <= limits.revengeWindowMin * 60_000)
    .filter(({ lastLeg }) => lastLeg.fills.at(-1)!.hasTime && lastLeg.fills.at(-1)!.source !== 'settlement')
    .at(-1);
  if (trigger) {
    const minutesAfterLoss = Math.floor((entry.at - trigger.exit.at) / 60_000);
    flags.push({ id: `${firstLeg.id}_revenge`, date, minutesAfterLoss, previousLoss: Math.abs(trigger.pnl) });
  }

  const dayPnls = listPnls(closedBefore.filter((other) => formatIstDate(other.exit.at) === date));
  const dayLoss = -Math.min(0, ...listRunningSums(dayPnls));
  if (dayLoss >= (limits.dailyLossLimit ?? Infinity)) flags.push({ id: `${firstLeg.id}_dailyloss`, date, dayLoss });
  return flags;
}

function listStopLossFlags(trade: Trade) {
  if (trade.stopLoss === null || subtractBuysFromSells(trade, 'qty') !== 0) return [];
  const exitFills = trade.fills.filter((fill) => fill.side !== trade.fills[0]!.side);
  const shortfall = sumValues(exitFills.map((fill) => fill.qty * trade.stopLoss! * 100 - fill.value));
  const lossBeyondStop = trade.fills[0]!.side === 'buy' ? shortfall : -shortfall;
  if (lossBeyondStop <= 0) return [];
  return [{ id: `${trade.id}_stoploss`, date: formatIstDate(getExit(trade).at), lossBeyondStop }];
}

export function listModelFlags(trades: readonly Trade[], rules: readonly DisciplineRules[]) {
  const positions = listPositions(trades);
  return [
    ...positions.flatMap((position) => listEntryFlags(position, positions, rules)),
    ...trades.flatMap(listStopLossFlags),
  ];
}
