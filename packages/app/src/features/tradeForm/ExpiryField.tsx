import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { listUpcomingExpiries } from '@niyam/core/marketData/expiries';
import { formatShortDate } from '@niyam/core/time/format';
import { getExpiryHint } from '@niyam/core/trades/form/tradeHints';

import { useToday } from '../../state/clock';
import { Chip } from '../../ui/Chip';
import { DateDialog } from '../../ui/dialog/DateDialog';
import { ChipField } from './ChipField';

const UPCOMING_EXPIRY_COUNT = 3;

export function ExpiryField({ form: { control } }: TradeFormSectionProps): ReactNode {
  const today = useToday();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [underlying, instrumentType, entryDate] = useWatch({
    control,
    name: ['underlying', 'instrumentType', 'entryDate'],
  });
  const { field, fieldState } = useController({ control, name: 'expiry' });
  const upcomingExpiries = listUpcomingExpiries({ underlying, instrumentType }, entryDate, UPCOMING_EXPIRY_COUNT);
  const expiries =
    field.value && !upcomingExpiries.includes(field.value) ? [field.value, ...upcomingExpiries] : upcomingExpiries;

  function selectExpiry(expiry: string): void {
    field.onChange(expiry);
    // Marks the field as touched, so that no suggestion replaces the user's choice.
    field.onBlur();
  }

  return (
    <ChipField
      label="Expiry"
      error={fieldState.error?.message}
      hint={getExpiryHint(field.value, entryDate)}
      trailing={
        <>
          <Chip label="Choose another expiry" icon={CalendarIcon} isIconOnly onPress={() => setIsDialogOpen(true)} />
          <DateDialog
            title="Expiry"
            isOpen={isDialogOpen}
            onClose={() => setIsDialogOpen(false)}
            value={field.value}
            onChange={selectExpiry}
          />
        </>
      }
    >
      {expiries.map((expiry) => (
        <Chip
          key={expiry}
          label={expiry === today ? 'Today' : formatShortDate(expiry, today)}
          isSelected={expiry === field.value}
          onPress={() => selectExpiry(expiry)}
        />
      ))}
    </ChipField>
  );
}
