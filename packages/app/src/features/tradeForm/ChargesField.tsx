import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TradeCharges } from '@niyam/core/trades/tradeCharges';
import type { FieldProps } from '../../ui/form/FieldFrame';

import { formatAmount } from '@niyam/core/currency/format';

import { TextField } from '../../ui/form/TextField';

interface ChargesFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  charges: TradeCharges;
}

/** While the field is blank, it shows the estimated or imported value that will be saved. */
export function ChargesField<Values extends FieldValues>({
  charges: { charges, chargesSource },
  ...props
}: ChargesFieldProps<Values>): ReactNode {
  const isAutomatic = chargesSource === 'estimated' || chargesSource === 'imported';
  return (
    <TextField
      {...props}
      label="Charges"
      visibleLabel={isAutomatic ? `Charges · ${chargesSource}` : undefined}
      placeholder={formatAmount(charges)}
      inputMode="decimal"
    />
  );
}
