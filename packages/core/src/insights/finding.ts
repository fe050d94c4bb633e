import type { FlagType } from '../discipline/flags';
import type { ClosedPosition } from '../trades/positions';
import type { DimensionName, SegmentKey } from './dimensions';

/** A subset of a period's positions. It is plain data, so a route can carry it. */
export type PositionSubset =
  | { kind: 'all' }
  | { kind: 'flag'; flagType: FlagType }
  | { kind: 'segment'; dimension: DimensionName; key: SegmentKey };

/** A strength or a leak. */
export interface Finding {
  title: string;
  evidence: string;
  /** Paise: positive for a strength, negative for a leak. */
  amount: number;
  /** A fact needs no statistical test. A pattern is an early sign until it passes one. */
  certainty: 'fact' | 'confirmed' | 'earlySign';
  subset: PositionSubset;
  members: readonly { position: ClosedPosition }[];
}
