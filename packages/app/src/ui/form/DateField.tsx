import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { DateLimits } from '../dialog/DateDialog';
import type { FieldProps } from './FieldFrame';

import CalendarIcon from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { formatDayLabel } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { DateDialog } from '../dialog/DateDialog';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values>, DateLimits {
  /** Makes the date optional: this text stands for null, and a button clears the date. */
  emptyLabel?: string;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  fill,
  emptyLabel,
  ...dateLimits
}: DateFieldProps<Values>): ReactNode {
  const today = useToday();
  const { field, fieldState } = useController({ control, name });
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const date: string | null = field.value;
  const text = date ? formatDayLabel(date, today) : emptyLabel;
  const canClear = emptyLabel !== undefined && date !== null;

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} fill={fill}>
      <Row gap={0}>
        <Touchable label={`${label}: ${text}`} onPress={() => setIsDialogOpen(true)} style={styles.button}>
          <Column fill gap={0}>
            <Text variant="caption">{label}</Text>
            <Text variant="value" color={date ? undefined : 'textMuted'}>
              {text}
            </Text>
          </Column>
          {!canClear && <Icon icon={CalendarIcon} />}
        </Touchable>
        {canClear && (
          <IconButton icon={X} label={`Clear ${label.toLowerCase()}`} onPress={() => field.onChange(null)} />
        )}
      </Row>
      <DateDialog
        title={label}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        value={date}
        onChange={field.onChange}
        {...dateLimits}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', ...FIELD_PADDING },
});
