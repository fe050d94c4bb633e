import type { StaticScreenProps } from '@react-navigation/native';
import type { Getter } from 'jotai';
import type { ReactNode } from 'react';
import type { PositionSubset } from '@niyam/core/insights/finding';
import type { ClosedPosition } from '@niyam/core/trades/positions';

import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { filterFlaggedPositions } from '@niyam/core/discipline/flagCosts';
import { calculateBreakdown } from '@niyam/core/insights/breakdown';
import { compareByExit } from '@niyam/core/trades/positions';

import { periodObservationsAtom } from '../../state/analysis';
import { flagIndexAtom } from '../../state/flags';
import { periodPositionsAtom, resolvedPeriodAtom } from '../../state/period';
import { NoTradesState } from '../../ui/trades/NoTradesState';
import { ClosedPositionsScreen } from './ClosedPositionsScreen';

function getSubsetPositions(get: Getter, subset: PositionSubset): readonly ClosedPosition[] {
  if (subset.kind === 'all') return get(periodPositionsAtom);
  if (subset.kind === 'flag') {
    const flags = get(flagIndexAtom).flags.filter((flag) => flag.type === subset.flagType);
    return filterFlaggedPositions(get(periodPositionsAtom), flags);
  }
  const segment = calculateBreakdown(get(periodObservationsAtom), subset.dimension).find(
    ({ key }) => key === subset.key,
  );
  return segment?.observations.map(({ position }) => position).sort(compareByExit) ?? [];
}

/** The trades behind a breakdown row or a finding, in the selected period. */
export function SubsetTradesScreen({ route }: StaticScreenProps<{ label: string; subset: PositionSubset }>): ReactNode {
  const { label, subset } = route.params;
  const period = useAtomValue(resolvedPeriodAtom);
  const positions = useAtomValue(useMemo(() => atom((get) => getSubsetPositions(get, subset)), [subset]));
  return (
    <ClosedPositionsScreen
      title={period.label}
      caption={label}
      positions={positions}
      emptyState={<NoTradesState title="No trades left here" hint="They were edited or deleted." />}
    />
  );
}
