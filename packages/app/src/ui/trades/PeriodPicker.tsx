import type { ReactNode } from 'react';
import type { Period, PeriodName } from '@niyam/core/stats/periods';
import type { DateRange } from '@niyam/core/time/calendar';

import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { getMonth, getMonthRange } from '@niyam/core/time/calendar';

import { useToday } from '../../state/clock';
import { Button } from '../Button';
import { ChipSelector } from '../ChipSelector';
import { Dialog } from '../dialog/Dialog';
import { DateField } from '../form/DateField';
import { createOptions } from '../options';

const PERIOD_OPTIONS = createOptions<PeriodName | 'custom'>({
  week: '1W',
  month: '1M',
  quarter: '3M',
  financialYear: 'FY',
  all: 'All',
  custom: 'Custom',
});

function DateRangeFields({
  initialRange,
  onApply,
}: {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
}): ReactNode {
  const { control } = useForm({ defaultValues: initialRange });
  const [startDate, endDate] = useWatch({ control, name: ['startDate', 'endDate'] });
  const isReversed = endDate < startDate;
  return (
    <>
      <DateField control={control} name="startDate" label="From" />
      <DateField
        control={control}
        name="endDate"
        label="To"
        minDate={startDate}
        hint={isReversed ? 'Choose a day on or after the start.' : undefined}
      />
      <Button label="Show period" disabled={isReversed} onPress={() => onApply({ startDate, endDate })} />
    </>
  );
}

export function PeriodPicker({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactNode {
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCustom = typeof period !== 'string';

  function applyRange(range: DateRange): void {
    setIsDialogOpen(false);
    onChange(range);
  }

  return (
    <View>
      <ChipSelector<PeriodName | 'custom'>
        options={PERIOD_OPTIONS}
        value={isCustom ? 'custom' : period}
        onChange={(name) => (name === 'custom' ? setIsDialogOpen(true) : onChange(name))}
      />
      <Dialog title="Custom period" isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)}>
        <DateRangeFields
          initialRange={isCustom ? period : { ...getMonthRange(getMonth(today)), endDate: today }}
          onApply={applyRange}
        />
      </Dialog>
    </View>
  );
}
