import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../options';
import type { FieldProps } from './FieldFrame';

import { useController } from 'react-hook-form';

import { Column } from '../layout';
import { SegmentedControl } from '../SegmentedControl';

interface SegmentedFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'hint'> {
  options: readonly Option<string>[];
}

export function SegmentedField<Values extends FieldValues>({
  control,
  name,
  fill,
  ...props
}: SegmentedFieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  return (
    <Column fill={fill}>
      <SegmentedControl<string> {...props} value={field.value} onChange={field.onChange} />
    </Column>
  );
}
