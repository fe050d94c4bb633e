import type { ReactNode } from 'react';
import type { SelectionProps } from './options';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { OptionDialog } from './dialog/OptionDialog';

interface FilterChipProps<Value> extends SelectionProps<Value | null> {
  title: string;
}

/** A chip that opens its options in a dialog. A null value is no filter. */
export function FilterChip<Value>({ title, options, value, onChange }: FilterChipProps<Value>): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <View>
      <Chip label={label} icon={ChevronDown} isSelected={value !== null} onPress={() => setIsDialogOpen(true)} />
      <OptionDialog
        title={title}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        options={[{ value: null, label: 'All' }, ...options]}
        value={value}
        onChange={onChange}
      />
    </View>
  );
}
