import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import type { BrokerFormInput } from '@niyam/core/settings/brokerForm';

import { useWatch } from 'react-hook-form';

import { BROKER_CHOICE_LABELS } from '@niyam/core/settings/brokerForm';

import { createOptions } from '../options';
import { FieldRow } from './FieldRow';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

const BROKER_OPTIONS = createOptions(BROKER_CHOICE_LABELS);

export function BrokerFields<Values extends BrokerFormInput>(props: {
  control: Control<Values, unknown, unknown>;
}): ReactNode {
  // react-hook-form cannot resolve field names through a generic form type.
  const control = props.control as unknown as Control<BrokerFormInput>;
  const broker = useWatch({ control, name: 'broker' });
  return (
    <>
      <SelectField
        control={control}
        name="broker"
        label="Broker"
        options={BROKER_OPTIONS}
        hint="Optional. Lets Niyam estimate brokerage and taxes."
      />
      {broker === 'custom' && (
        <FieldRow>
          <TextField
            control={control}
            name="brokeragePerOrder"
            label="Brokerage per order"
            inputMode="decimal"
            trailing="₹"
          />
          <TextField control={control} name="dpCharge" label="DP charge" inputMode="decimal" trailing="₹" />
        </FieldRow>
      )}
    </>
  );
}
