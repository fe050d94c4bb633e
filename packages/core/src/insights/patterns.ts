import type { Finding } from './finding';
import type { Observation } from './observations';
import type { SampleSummary } from './sampleSummary';

import { calculateBreakdown } from './breakdown';
import { DIMENSION_NAMES } from './dimensions';
import { calculateMeanPnl, calculateWelchPValue, formatSample, subtractSample } from './sampleSummary';

export const MIN_PATTERN_POSITION_COUNT = 10;
const SIGNIFICANCE_LEVEL = 0.05;

/**
 * The segments that gained money and beat the other positions, or lost money and trailed them. Each is tested against
 * those other positions with Welch's test, at a level divided by the number of segments compared (Bonferroni).
 */
export function listPatterns(observations: readonly Observation[], total: SampleSummary): Finding[] {
  const segments = DIMENSION_NAMES.flatMap((dimension) => calculateBreakdown(observations, dimension)).filter(
    ({ positionCount }) => positionCount >= MIN_PATTERN_POSITION_COUNT && positionCount < total.positionCount,
  );

  return segments
    .filter((segment) => segment.netPnl * (calculateMeanPnl(segment) - calculateMeanPnl(total)) > 0)
    .map((segment) => {
      const rest = subtractSample(total, segment);
      const isConfirmed =
        rest.positionCount >= MIN_PATTERN_POSITION_COUNT &&
        calculateWelchPValue(segment, rest) < SIGNIFICANCE_LEVEL / segments.length;
      return {
        title: segment.label,
        evidence: formatSample(segment),
        amount: segment.netPnl,
        certainty: isConfirmed ? 'confirmed' : 'earlySign',
        subset: { kind: 'segment', dimension: segment.dimension, key: segment.key },
        members: segment.observations,
      };
    });
}
