import type { ReactNode } from 'react';
import type { SelectionProps } from '../options';
import type { DialogProps } from './Dialog';

import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Dialog } from './Dialog';

type OptionDialogProps<Value> = SelectionProps<Value> & Omit<DialogProps, 'children'>;

/** Choosing an option closes the dialog. */
export function OptionDialog<Value>({ options, value, onChange, ...dialogProps }: OptionDialogProps<Value>): ReactNode {
  function selectValue(selectedValue: Value): void {
    dialogProps.onClose();
    onChange(selectedValue);
  }

  return (
    <Dialog {...dialogProps}>
      <View role="radiogroup" aria-label={dialogProps.title}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={index}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              titleColor={isSelected ? 'accent' : undefined}
              icon={option.icon}
              iconColor={option.color}
              accessory={isSelected && <Icon icon={Check} color="accent" />}
              onPress={() => selectValue(option.value)}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
