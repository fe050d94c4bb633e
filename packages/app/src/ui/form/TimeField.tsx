import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';

import { useController } from 'react-hook-form';

import { formatMinuteOfDay } from '@niyam/core/time/format';
import { parseTimeOfDay } from '@niyam/core/time/timeOfDay';

import { Chip } from '../Chip';
import { Row } from '../layout';
import { TextField } from './TextField';

const NOON_MINUTE = 12 * 60;

/** A typed time of day for `timeOfDayField`: "930" becomes "9:30 am", and chips switch between am and pm. */
export function TimeField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  const { field } = useController({ control: props.control, name: props.name });
  const minuteOfDay = parseTimeOfDay(field.value);
  const isAfternoon = minuteOfDay !== null && minuteOfDay >= NOON_MINUTE;

  function setMeridiem(isPm: boolean): void {
    if (minuteOfDay !== null) field.onChange(formatMinuteOfDay((minuteOfDay % NOON_MINUTE) + (isPm ? NOON_MINUTE : 0)));
  }

  return (
    <TextField
      {...props}
      inputMode="decimal"
      selectTextOnFocus
      onBlur={() => setMeridiem(isAfternoon)}
      trailing={
        <Row gap={0}>
          <Chip label="am" isBorderless isSelected={!isAfternoon} onPress={() => setMeridiem(false)} />
          <Chip label="pm" isBorderless isSelected={isAfternoon} onPress={() => setMeridiem(true)} />
        </Row>
      }
    />
  );
}
