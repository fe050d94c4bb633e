import type { ReactNode } from 'react';

import { atom, useAtomValue } from 'jotai';

import { formatAmount } from '@niyam/core/currency/format';
import { calculateCumulativeSpending, sumExpenses } from '@niyam/core/expenses/spending';
import { getMonth, getMonthRange } from '@niyam/core/time/calendar';
import { formatDate } from '@niyam/core/time/format';
import { convertDateToDayNumber } from '@niyam/core/time/ist';

import { convertToChartPoints } from '../../charts/layout/chartPoints';
import { LineChart } from '../../charts/render/LineChart';
import { todayAtom, useToday } from '../../state/clock';
import { currentSpendingAtom } from '../../state/expenses';
import { Card } from '../../ui/Card';
import { FittedText } from '../../ui/FittedText';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { dueBillsAtom, selectedExpensesAtom, selectedMonthAtom } from './expenseAtoms';

const CHART_HEIGHT = 124;

const spendingPointsAtom = atom((get) => {
  const month = get(selectedMonthAtom);
  const today = get(todayAtom);
  const lastDate = month === getMonth(today) ? today : getMonthRange(month).endDate;
  return convertToChartPoints(calculateCumulativeSpending(get(selectedExpensesAtom), lastDate));
});

const forecastPointsAtom = atom((get) => {
  const today = get(todayAtom);
  const { spent, forecast } = get(currentSpendingAtom);
  if (forecast === null || get(selectedMonthAtom) !== getMonth(today)) return [];
  return [
    { x: convertDateToDayNumber(today), y: spent },
    { x: convertDateToDayNumber(getMonthRange(getMonth(today)).endDate), y: forecast },
  ];
});

function ForecastFigure(): ReactNode {
  const { forecast } = useAtomValue(currentSpendingAtom);
  const dueAmount = sumExpenses(useAtomValue(dueBillsAtom).map((bill) => bill.expense));
  return (
    <Column fill gap={2}>
      <Text variant="label" align="right">
        Forecast
      </Text>
      {forecast === null ? (
        <Text align="right">Not enough data</Text>
      ) : (
        <FittedText variant="title" color="long" align="right">
          {formatAmount(forecast)}
        </FittedText>
      )}
      {dueAmount > 0 && <Text variant="caption" align="right">{`plus ${formatAmount(dueAmount)} due`}</Text>}
    </Column>
  );
}

/** The selected month's total and running spend. The current month also has its forecast. */
export function SpendingCard(): ReactNode {
  const currentMonth = getMonth(useToday());
  const month = useAtomValue(selectedMonthAtom);
  const points = useAtomValue(spendingPointsAtom);
  const forecastPoints = useAtomValue(forecastPointsAtom);
  const total = points.at(-1)?.y ?? 0;
  const title = `${month > currentMonth ? 'Planned for' : 'Spent in'} ${formatDate(month, 'MMM')}`;

  return (
    <Card gap={4}>
      <Row align="flex-start">
        <Column fill gap={2}>
          <Text variant="label">{title}</Text>
          <FittedText variant="title">{formatAmount(total)}</FittedText>
        </Column>
        {month === currentMonth && <ForecastFigure />}
      </Row>
      {total > 0 && (
        <LineChart
          summary={`${title}, day by day, reaching ${formatAmount(total)}`}
          points={points}
          comparisonPoints={forecastPoints}
          color="long"
          height={CHART_HEIGHT}
        />
      )}
    </Card>
  );
}
