import type { Flag } from '../discipline/flags';
import type { Finding } from './finding';
import type { Observation } from './observations';

import { listFacts } from './facts';
import { listPatterns } from './patterns';
import { summarizeSample } from './sampleSummary';

const MAX_FINDING_COUNT = 5;
/** The share of their combined positions that two findings have in common (Jaccard index) when they are duplicates. */
const MIN_DUPLICATE_OVERLAP = 0.8;

export interface Findings {
  strengths: Finding[];
  leaks: Finding[];
}

function areDuplicates({ members: left }: Finding, { members: right }: Finding): boolean {
  if (Math.min(left.length, right.length) < MIN_DUPLICATE_OVERLAP * Math.max(left.length, right.length)) return false;
  const combinedCount = new Set(left.concat(right)).size;
  return left.length + right.length - combinedCount >= MIN_DUPLICATE_OVERLAP * combinedCount;
}

function compareByAmount(left: Finding, right: Finding): number {
  return Math.abs(right.amount) - Math.abs(left.amount);
}

/** Of two duplicates the larger stays, unless it is an early sign and the other is not. */
function selectTopFindings(candidates: Finding[]): Finding[] {
  const selected: Finding[] = [];
  for (const candidate of candidates.sort(compareByAmount)) {
    if (selected.length === MAX_FINDING_COUNT) break;
    const duplicate = selected.find((finding) => areDuplicates(finding, candidate));
    if (!duplicate) selected.push(candidate);
    else if (duplicate.certainty === 'earlySign' && candidate.certainty !== 'earlySign')
      selected[selected.indexOf(duplicate)] = candidate;
  }
  return selected.sort(compareByAmount);
}

export function calculateFindings(observations: readonly Observation[], flags: readonly Flag[]): Findings {
  const total = summarizeSample(observations);
  const candidates = [...listFacts(observations, flags, total.netPnl), ...listPatterns(observations, total)];
  return {
    strengths: selectTopFindings(candidates.filter((finding) => finding.amount > 0)),
    leaks: selectTopFindings(candidates.filter((finding) => finding.amount < 0)),
  };
}
