import type { ReactNode } from 'react';
import type { TradingDay } from '@niyam/core/stats/statistics';

import { useMemo, useState } from 'react';

import { formatPnl } from '@niyam/core/currency/format';
import { calculateMonthlyPnl } from '@niyam/core/stats/series';
import { formatDate } from '@niyam/core/time/format';

import { BarChart } from '../../charts/render/BarChart';
import { Card } from '../../ui/Card';
import { Pager } from '../../ui/Pager';
import { PnlText } from '../../ui/PnlText';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

const MONTHS_PER_PAGE = 12;

/** `days` must not be empty. */
export function MonthlyPnlCard({ days }: { days: readonly TradingDay[] }): ReactNode {
  const months = useMemo(() => calculateMonthlyPnl(days), [days]);
  const [chosenIndex, setChosenIndex] = useState(Infinity);
  const selectedIndex = Math.max(0, Math.min(chosenIndex, months.length - 1));
  const selected = months[selectedIndex]!;

  // Pages count back from the latest month, so only the oldest page can be partly filled.
  const pageEnd = months.length - Math.floor((months.length - 1 - selectedIndex) / MONTHS_PER_PAGE) * MONTHS_PER_PAGE;
  const pageStart = Math.max(0, pageEnd - MONTHS_PER_PAGE);
  const formatMonthAt = (index: number): string => formatDate(months[index]!.month, 'MMM YYYY');
  const bars = months.slice(pageStart, pageEnd).map(({ month, pnl }) => ({
    value: pnl,
    axisLabel: formatDate(month, 'MMM'),
    description: `${formatDate(month, 'MMMM YYYY')}: ${formatPnl(pnl)}`,
  }));

  return (
    <Card>
      <SectionHeader title={`Monthly P&L · ${formatMonthAt(selectedIndex)}`}>
        <PnlText paise={selected.pnl} />
      </SectionHeader>
      <BarChart
        bars={bars}
        selectedIndex={selectedIndex - pageStart}
        onSelect={(index) => setChosenIndex(pageStart + index)}
      />
      {months.length > MONTHS_PER_PAGE && (
        <Pager
          unit="12 months"
          hasPrevious={pageStart > 0}
          hasNext={pageEnd < months.length}
          onStep={(step) => setChosenIndex(selectedIndex + step * MONTHS_PER_PAGE)}
        >
          <Text variant="caption">{`${formatMonthAt(pageStart)} to ${formatMonthAt(pageEnd - 1)}`}</Text>
        </Pager>
      )}
    </Card>
  );
}
