import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';
import { useMemo, useState } from 'react';

import { formatAmount, formatPercent, formatPnl } from '@niyam/core/currency/format';
import { calculateHistory } from '@niyam/core/netWorth/history';
import { addToDate } from '@niyam/core/time/calendar';
import { formatShortDate } from '@niyam/core/time/format';

import { convertToChartPoints } from '../../charts/layout/chartPoints';
import { LineChart } from '../../charts/render/LineChart';
import { netWorthAtom } from '../../state/netWorth';
import { getPnlColor } from '../../theme/themes';
import { ChipSelector } from '../../ui/ChipSelector';
import { HeadlineFigure } from '../../ui/Figure';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** Each value is a count of months. */
const PERIOD_OPTIONS = [
  { label: '3M', value: 3 },
  { label: '6M', value: 6 },
  { label: '1Y', value: 12 },
  { label: 'All', value: null },
];

export function NetWorthChart(): ReactNode {
  const netWorth = useAtomValue(netWorthAtom);
  const [monthCount, setMonthCount] = useState<number | null>(12);
  const { points, firstDate, change, changeRatio } = useMemo(() => {
    const history = calculateHistory(
      netWorth,
      monthCount === null ? null : addToDate(netWorth.today, -monthCount, 'months'),
    );
    return { ...history, points: convertToChartPoints(history.totalByDay) };
  }, [netWorth, monthCount]);
  const total = formatAmount(netWorth.currentTotal);

  if (points.length === 1) {
    return (
      <HeadlineFigure label="Net worth" value={total} caption="Today’s total is saved. Your chart starts tomorrow." />
    );
  }

  const changeText = formatPnl(change) + (changeRatio === null ? '' : ` (${formatPercent(changeRatio)})`);
  const periodText = `since ${formatShortDate(firstDate, netWorth.today)}`;
  return (
    <Column gap={4}>
      <Column gap={0}>
        <HeadlineFigure label="Net worth" value={total} />
        <Text variant="caption">
          <Text variant="caption" color={getPnlColor(change)}>
            {changeText}
          </Text>
          {` ${periodText}`}
        </Text>
      </Column>
      <LineChart
        points={points}
        includeZero={false}
        height={164}
        summary={`Net worth is ${total}, ${changeText} ${periodText}`}
      />
      <ChipSelector options={PERIOD_OPTIONS} value={monthCount} onChange={setMonthCount} />
    </Column>
  );
}
