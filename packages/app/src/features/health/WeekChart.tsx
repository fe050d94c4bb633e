import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';
import { useState } from 'react';

import { sumBy } from '@niyam/core/collections/arrays';
import { formatCount } from '@niyam/core/currency/format';
import { listWeekDates } from '@niyam/core/health/healthDays';
import { formatDate, formatDayLabel, formatShortDate } from '@niyam/core/time/format';

import { BarChart } from '../../charts/render/BarChart';
import { useToday } from '../../state/clock';
import { activityLookupAtom } from '../../state/health';
import { Card } from '../../ui/Card';
import { ChipSelector } from '../../ui/ChipSelector';
import { Row } from '../../ui/layout';
import { createOptions } from '../../ui/options';
import { Text } from '../../ui/Text';

const METRICS = {
  waterGlasses: { color: 'long', formatValue: (count: number) => formatCount(count, 'glass', 'glasses') },
  steps: { color: 'profit', formatValue: (count: number) => formatCount(count, 'step') },
  gymMinutes: { color: 'chartTertiary', formatValue: (count: number) => `${count} min` },
} as const;

type Metric = keyof typeof METRICS;

const METRIC_OPTIONS = createOptions<Metric>({ waterGlasses: 'Water', steps: 'Steps', gymMinutes: 'Gym' });

interface WeekChartProps {
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function WeekChart({ selectedDate, onSelectDate }: WeekChartProps): ReactNode {
  const today = useToday();
  const getActivity = useAtomValue(activityLookupAtom);
  const [metric, setMetric] = useState<Metric>('waterGlasses');
  const { color, formatValue } = METRICS[metric];
  const dates = listWeekDates(selectedDate, today);
  const bars = dates.map((date) => {
    const value = getActivity(date)[metric];
    return {
      value,
      axisLabel: formatDate(date, 'ddd'),
      description: `${formatDayLabel(date, today)}: ${formatValue(value)}`,
    };
  });
  const selectedIndex = dates.indexOf(selectedDate);
  const average = Math.round(sumBy(bars, (bar) => bar.value) / bars.length);

  return (
    <Card gap={6}>
      <Row wrap gap={0} justify="space-between">
        <Text variant="label" role="heading">
          {dates.includes(today) ? 'Last 7 days' : `From ${formatShortDate(dates[0]!, today)}`}
        </Text>
        <ChipSelector options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
      </Row>
      <BarChart
        bars={bars}
        color={color}
        selectedIndex={selectedIndex}
        onSelect={(index) => onSelectDate(dates[index]!)}
      />
      <Row wrap justify="space-between">
        <Text variant="caption" color="textStrong">
          {bars[selectedIndex]?.description}
        </Text>
        <Text variant="caption">{`Average ${formatValue(average)}`}</Text>
      </Row>
    </Card>
  );
}
