import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './FieldFrame';

import { useController } from 'react-hook-form';

import { SwitchRow } from '../SwitchRow';

export function SwitchField<Values extends FieldValues>({ control, name, label, hint }: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value} onChange={field.onChange} />;
}
