import type { Dimension, DimensionName, SegmentKey } from './dimensions';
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

function groupObservations(observations: readonly Observation[], name: DimensionName): Map<SegmentKey, Observation[]> {
  const groups = new Map<SegmentKey, Observation[]>();

  function addGroup(key: SegmentKey): Observation[] {
    const group: Observation[] = [];
    groups.set(key, group);
    return group;
  }

  // Not `groupBy`: a position can have several tags, and an interpreter pays for every call and iterator step.
  for (let index = 0; index < observations.length; index++) {
    const observation = observations[index]!;
    const keys = observation[name];
    if (typeof keys !== 'object') (groups.get(keys) ?? addGroup(keys)).push(observation);
    else if (keys) for (const key of keys) (groups.get(key) ?? addGroup(key)).push(observation);
  }
  return groups;
}

export function calculateBreakdown(observations: readonly Observation[], dimensionName: DimensionName): Segment[] {
  const dimension: Dimension = DIMENSIONS[dimensionName];
  return Array.from(groupObservations(observations, dimensionName), ([key, members]) => ({
    ...summarizeSample(members),
    dimension: dimensionName,
    key,
    label: dimension.formatKey(key),
    observations: members,
  })).sort(compareSegments);
}
