import type { Flag, FlagType } from '../discipline/flags';
import type { Position } from '../trades/positions';
import type { Finding } from './finding';
import type { Observation } from './observations';

import { groupBy, sumBy } from '../collections/arrays';
import { formatCount, formatPercent } from '../currency/format';
import { formatSample, summarizeSample } from './sampleSummary';

const FLAG_FINDING_TITLES: Record<FlagType, string> = {
  revenge: 'Trading right after a loss',
  stoploss: 'Holding past your stop-loss',
  overtrading: 'Trades past your daily limit',
  dailyloss: 'Trades past your loss limit',
};

/** A flag counts only if its position is in `observationsByPosition`. */
function createFlagFact(
  observationsByPosition: ReadonlyMap<Position, Observation>,
  flagType: FlagType,
  flags: readonly Flag[],
): Finding {
  const flaggedObservations: Observation[] = [];
  let lossBeyondStop = 0;
  for (const flag of flags) {
    const observation = observationsByPosition.get(flag.position);
    if (!observation) continue;
    flaggedObservations.push(observation);
    if (flag.type === 'stoploss') lossBeyondStop += flag.lossBeyondStop;
  }

  // Only a stop-loss flag can repeat within a position, once for each leg.
  const members = flagType === 'stoploss' ? [...new Set(flaggedObservations)] : flaggedObservations;
  const fact = {
    title: FLAG_FINDING_TITLES[flagType],
    certainty: 'fact',
    subset: { kind: 'flag', flagType },
    members,
  } as const;

  if (flagType === 'stoploss') {
    return {
      ...fact,
      amount: -lossBeyondStop,
      evidence: `${formatCount(members.length, 'trade')} · lost beyond the stop`,
    };
  }
  const summary = summarizeSample(members);
  return { ...fact, amount: summary.netPnl, evidence: formatSample(summary) };
}

function createChargesFact(observations: readonly Observation[], netPnl: number): Finding {
  const charges = sumBy(observations, ({ position }) => position.charges);
  const grossPnl = netPnl + charges;
  const share =
    grossPnl > 0 ? `${formatPercent(charges / grossPnl)} of your gross profit` : 'on top of your trading loss';
  return {
    title: 'Brokerage and taxes',
    evidence: `${formatCount(observations.length, 'trade')} · ${share}`,
    amount: -charges,
    certainty: 'fact',
    subset: { kind: 'all' },
    // Charges apply to every trade, so this fact duplicates no pattern.
    members: [],
  };
}

/** Leaks that are sums rather than patterns, and so hold from the first trade. */
export function listFacts(observations: readonly Observation[], flags: readonly Flag[], netPnl: number): Finding[] {
  const observationsByPosition = new Map<Position, Observation>();
  observations.forEach((observation) => observationsByPosition.set(observation.position, observation));
  const flagFacts = Array.from(
    groupBy(flags, (flag) => flag.type),
    ([flagType, typeFlags]) => createFlagFact(observationsByPosition, flagType, typeFlags),
  );
  return [...flagFacts, createChargesFact(observations, netPnl)].filter((fact) => fact.amount < 0);
}
