import type { ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { atom, useAtomValue } from 'jotai';

import { sumBy } from '@niyam/core/collections/arrays';
import { formatAmount, formatPnl } from '@niyam/core/currency/format';
import { calculateFreePercent, sumActivePercent } from '@niyam/core/goals/allocation';
import { sumAutoContributions } from '@niyam/core/goals/contributions';
import { getMonth, getMonthRange } from '@niyam/core/time/calendar';
import { formatDate } from '@niyam/core/time/format';
import { getPositionsClosedIn } from '@niyam/core/trades/positionIndex';

import { todayAtom } from '../../state/clock';
import { goalsAtom } from '../../state/goals';
import { positionIndexAtom } from '../../state/positions';
import { getPnlColor } from '../../theme/themes';
import { Banner } from '../../ui/Banner';
import { Figure, HeadlineFigure } from '../../ui/Figure';
import { GOAL_APPEARANCES } from '../../ui/goalAppearance';
import { Column, Row } from '../../ui/layout';
import { SegmentBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';

const monthFiguresAtom = atom((get) => {
  const month = getMonth(get(todayAtom));
  const positions = getPositionsClosedIn(get(positionIndexAtom), getMonthRange(month));
  return {
    monthName: formatDate(month, 'MMM'),
    allocatedAmount: sumAutoContributions(get(goalsAtom), positions),
    netPnl: sumBy(positions, (position) => position.pnl),
  };
});

export function GoalsSummary({ goals }: { goals: readonly Goal[] }): ReactNode {
  const { monthName, allocatedAmount, netPnl } = useAtomValue(monthFiguresAtom);
  const totalPercent = sumActivePercent(goals);
  const segments = goals
    .filter((goal) => goal.status === 'active')
    .map((goal) => ({ weight: goal.allocPct, color: GOAL_APPEARANCES[goal.type].color }));

  return (
    <Column gap={8}>
      <HeadlineFigure label="Set aside so far" value={formatAmount(sumBy(goals, (goal) => goal.saved))} />
      <SegmentBar segments={[...segments, { weight: calculateFreePercent(goals), color: 'border' }]} />
      {totalPercent > 100 ? (
        <Banner
          message={`Your goals add up to ${totalPercent}% of a win, so each gets a smaller share until you lower one.`}
        />
      ) : (
        <Text variant="caption">{`${totalPercent}% of every winning trade is counted towards your goals`}</Text>
      )}
      <Row align="flex-start">
        <Figure label={`From ${monthName} wins`} value={formatAmount(allocatedAmount)} />
        <Figure label={`Net P&L in ${monthName}`} value={formatPnl(netPnl)} color={getPnlColor(netPnl)} />
      </Row>
    </Column>
  );
}
