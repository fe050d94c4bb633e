import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../ui/form/FieldFrame';

import { useAtomValue } from 'jotai';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { formatMinuteOfDay, formatShortDate } from '@niyam/core/time/format';
import { getTimeHint } from '@niyam/core/trades/form/tradeHints';
import { parseTradeTime } from '@niyam/core/trades/form/tradeTime';

import { currentMinuteAtom, useToday } from '../../state/clock';
import { DateDialog } from '../../ui/dialog/DateDialog';
import { TextField } from '../../ui/form/TextField';
import { IconButton } from '../../ui/IconButton';

interface TradeTimeFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  subject: 'Entry' | 'Exit';
  date: string;
  onChangeDate: (date: string) => void;
  onBlur?: () => void;
}

/** A typed IST time ("934" becomes "9:34 am"), with a button that chooses its date. */
export function TradeTimeField<Values extends FieldValues>({
  control,
  name,
  subject,
  date,
  onChangeDate,
  onBlur,
}: TradeTimeFieldProps<Values>): ReactNode {
  const today = useToday();
  const nowMs = useAtomValue(currentMinuteAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { field } = useController({ control, name });
  const dateLabel = date === today ? 'today' : formatShortDate(date, today);

  function handleBlur(text: string): void {
    const minuteOfDay = parseTradeTime(text);
    if (minuteOfDay !== null) field.onChange(formatMinuteOfDay(minuteOfDay));
    onBlur?.();
  }

  return (
    <TextField
      control={control}
      name={name}
      label={`${subject} time`}
      visibleLabel={date === today ? `${subject} time · today` : `${subject} · ${dateLabel}`}
      hint={getTimeHint(date, field.value, nowMs)}
      placeholder="Time"
      inputMode="decimal"
      selectTextOnFocus
      onBlur={handleBlur}
      trailing={
        <>
          <IconButton
            icon={CalendarIcon}
            variant="raised"
            label={`${subject} date: ${dateLabel}`}
            onPress={() => setIsDialogOpen(true)}
          />
          <DateDialog
            title={`${subject} date`}
            isOpen={isDialogOpen}
            onClose={() => setIsDialogOpen(false)}
            value={date}
            onChange={onChangeDate}
          />
        </>
      }
    />
  );
}
