import type { ReactNode } from 'react';
import type { SelectionProps } from './options';

import { Chip, ChipRow } from './Chip';

/** Borderless chips that choose a chart's period or metric. */
export function ChipSelector<Value>({ options, value, onChange }: SelectionProps<Value>): ReactNode {
  return (
    <ChipRow gap={0}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isBorderless
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
