import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../options';
import type { FieldProps } from './FieldFrame';

import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, useWindowDimensions } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { MIN_TOUCH_SIZE, TEXT_STYLES } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<string>[];
  placeholder?: string;
  onChange?: () => void;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  fill,
  options,
  placeholder = 'Choose',
  onChange,
}: SelectFieldProps<Values>): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === field.value)?.label ?? placeholder;

  function selectValue(value: string): void {
    setIsOpen(false);
    field.onChange(value);
    onChange?.();
  }

  function renderOption({ value }: { value: string }): ReactElement {
    const option = options.find((candidate) => candidate.value === value)!;
    const isSelected = option.value === field.value;
    return (
      <Touchable
        role="radio"
        label={option.label}
        aria-checked={isSelected}
        onPress={() => selectValue(option.value)}
        style={styles.option}
      >
        {option.icon && <Icon icon={option.icon} color={option.color} />}
        <Text color={isSelected ? 'accent' : 'textStrong'} fill>
          {option.label}
        </Text>
        {isSelected && <Icon icon={Check} color="accent" size={16} />}
      </Touchable>
    );
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} fill={fill} isFocused={isOpen}>
      <Text variant="caption" aria-hidden style={styles.label}>
        {label}
      </Text>
      <DropDownPicker<string>
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={() => Keyboard.dismiss()}
        value={field.value}
        setValue={(getValue: (current: string) => string) => selectValue(getValue(field.value))}
        items={options.map((option) => ({ label: option.label, value: option.value }))}
        placeholder={placeholder}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        maxHeight={8.5 * MIN_TOUCH_SIZE}
        props={{ accessibilityRole: 'button', 'aria-label': `${label}: ${selectedLabel}`, 'aria-expanded': isOpen }}
        renderListItem={renderOption}
        ArrowDownIconComponent={() => <Icon icon={ChevronDown} />}
        ArrowUpIconComponent={() => <Icon icon={ChevronUp} />}
        style={[
          styles.picker,
          { paddingTop: FIELD_PADDING.paddingVertical + TEXT_STYLES.caption.lineHeight * fontScale },
        ]}
        textStyle={styles.value}
        placeholderStyle={styles.placeholder}
        dropDownContainerStyle={styles.list}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { position: 'absolute', top: FIELD_PADDING.paddingVertical, left: FIELD_PADDING.paddingHorizontal },
  picker: { ...FIELD_PADDING, borderWidth: 0, backgroundColor: 'transparent' },
  value: { ...TEXT_STYLES.value, color: colors.textStrong },
  placeholder: { color: colors.textMuted },
  // In the layout flow: Android does not scroll a list that overflows its parent.
  list: {
    position: 'relative',
    top: 0,
    borderWidth: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: 'transparent',
  },
  option: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10, ...FIELD_PADDING },
}));
