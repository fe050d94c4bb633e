import type { DimensionName, SegmentKey } from './dimensions';
import type { Observation } from './observations';
import type { SampleSummary } from './sampleSummary';

import { DIMENSIONS } from './dimensions';
import { summarizeSample } from './sampleSummary';

export interface Segment extends SampleSummary {
  dimension: DimensionName;
  key: SegmentKey;
  label: string;
  observations: readonly Observation[];
}

function compareSegments(left: Segment, right: Segment): number {
  return typeof left.key === 'number' && typeof right.key === 'number'
    ? left.key - right.key
    : right.netPnl - left.netPnl;
}

export function calculateBreakdown(observations: readonly Observation[], dimensionName: DimensionName): Segment[] {
  const dimension = DIMENSIONS[dimensionName];
  const membersByKey = new Map<SegmentKey, Observation[]>();

  function addMember(key: SegmentKey, observation: Observation): void {
    const members = membersByKey.get(key);
    if (members) members.push(observation);
    else membersByKey.set(key, [observation]);
  }

  for (let index = 0; index < observations.length; index++) {
    const observation = observations[index]!;
    const keys = dimension.getKeys(observation);
    if (typeof keys !== 'object') addMember(keys, observation);
    else for (const key of keys ?? []) addMember(key, observation);
  }

  return Array.from(membersByKey, ([key, members]) => ({
    ...summarizeSample(members),
    dimension: dimensionName,
    key,
    label: dimension.formatKey(key),
    observations: members,
  })).sort(compareSegments);
}
