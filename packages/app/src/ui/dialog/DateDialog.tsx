import type { ReactNode } from 'react';
import type { DialogProps } from './Dialog';

import { StyleSheet, View } from 'react-native';
import { Calendar, enGB, registerTranslation } from 'react-native-paper-dates';

import { SPACING } from '../../theme/tokens';
import { Dialog } from './Dialog';

const LOCALE = 'en-GB';

registerTranslation(LOCALE, enGB);

// The picker has no time zone option, so only the year, month and day of its device-time Date values are used.
function convertToPickerDate(date: string | null | undefined): Date | undefined {
  return date ? new Date(`${date}T12:00:00`) : undefined;
}

function convertFromPickerDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

export interface DateLimits {
  minDate?: string;
  maxDate?: string;
}

interface DateDialogProps extends DateLimits, Omit<DialogProps, 'children'> {
  value: string | null;
  onChange: (date: string) => void;
}

/** Choosing a day closes the dialog. */
export function DateDialog({ value, onChange, minDate, maxDate, ...dialogProps }: DateDialogProps): ReactNode {
  function selectDate({ date }: { date?: Date }): void {
    dialogProps.onClose();
    if (date) onChange(convertFromPickerDate(date));
  }

  return (
    <Dialog {...dialogProps}>
      <View style={styles.calendar}>
        <Calendar
          locale={LOCALE}
          mode="single"
          startWeekOnMonday
          startYear={2000}
          endYear={2080}
          date={convertToPickerDate(value)}
          validRange={{ startDate: convertToPickerDate(minDate), endDate: convertToPickerDate(maxDate) }}
          onChange={selectDate}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 430, marginHorizontal: -SPACING.screen },
});
