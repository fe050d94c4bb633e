import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../ui/form/FieldFrame';

import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';

import { quantityField } from '@niyam/core/trades/form/tradeFields';
import { describeLots } from '@niyam/core/trades/form/tradeHints';
import { stepQuantity } from '@niyam/core/trades/lotSize';

import { TextField } from '../../ui/form/TextField';
import { IconButton } from '../../ui/IconButton';

interface QuantityFieldProps<Values extends FieldValues> extends Pick<FieldProps<Values>, 'control' | 'name'> {
  lotSize: number | null;
}

/** Typed units between buttons that step by one lot. */
export function QuantityField<Values extends FieldValues>({
  control,
  name,
  lotSize,
}: QuantityFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  const { lotsLabel, hint } = describeLots(field.value, lotSize);
  const unit = lotSize ? 'lot' : 'unit';

  function applyStep(step: -1 | 1): void {
    field.onChange(String(stepQuantity(quantityField.safeParse(field.value).data ?? 0, lotSize ?? 1, step)));
  }

  return (
    <TextField
      control={control}
      name={name}
      label="Quantity"
      visibleLabel={lotsLabel}
      hint={hint}
      inputMode="numeric"
      selectTextOnFocus
      leading={<IconButton icon={Minus} variant="raised" label={`One ${unit} less`} onPress={() => applyStep(-1)} />}
      trailing={<IconButton icon={Plus} variant="raised" label={`One ${unit} more`} onPress={() => applyStep(1)} />}
    />
  );
}
