import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput as NativeTextInput, TextInputProps } from 'react-native';
import type { FieldProps } from './FieldFrame';

import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, Pressable, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { TextInput } from 'react-native-paper';

import { FONTS, TEXT_STYLES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useAmountMask } from '../amountMask';
import { InitialFocusContext } from '../dialog/initialFocus';
import { Row } from '../layout';
import { Text } from '../Text';
import { FIELD_PADDING, FieldFrame } from './FieldFrame';

type InputOptions = Pick<
  TextInputProps,
  | 'inputMode'
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'secureTextEntry'
  | 'selectTextOnFocus'
>;

export interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values>, InputOptions {
  /** Shown instead of `label`, as in "Charges · estimated". A screen reader announces it as the field's hint. */
  visibleLabel?: string;
  /** A control inside the field, on the left. It centres the text. */
  leading?: ReactNode;
  /** A unit or a control inside the field, on the right. */
  trailing?: ReactNode;
  /** Replaces the keyboard's Next key with Done. */
  onSubmit?: () => void;
  onBlur?: (text: string) => void;
  onChangeText?: (text: string) => void;
}

/** An iOS number pad has none: given `enterKeyHint`, React Native would add a second toolbar below the form's. */
function hasSubmitKey({ multiline, inputMode }: InputOptions): boolean {
  const isNumberPad = inputMode === 'decimal' || inputMode === 'numeric';
  return !multiline && !(isNumberPad && Platform.OS === 'ios');
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  visibleLabel,
  leading,
  hint,
  fill,
  trailing,
  placeholder,
  autoFocus,
  onSubmit,
  onBlur,
  onChangeText,
  ...inputOptions
}: TextFieldProps<Values>): ReactNode {
  const { colors, name: themeName } = useTheme();
  const { fontScale } = useWindowDimensions();
  const maskText = useAmountMask();
  const {
    field: { ref: registerInput, ...field },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const textAlign = leading === undefined ? undefined : 'center';
  const inputRef = useRef<NativeTextInput>(null);
  const dialogFocusRef = useContext(InitialFocusContext);

  function focusInput(): void {
    inputRef.current?.focus();
  }

  // The form focuses its first invalid field, which scrolls that field's error into view.
  useImperativeHandle(registerInput, () => ({ focus: focusInput }), []);
  useImperativeHandle(autoFocus ? dialogFocusRef : null, () => ({ focus: focusInput }), []);

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    field.onBlur();
    onBlur?.(field.value);
  }

  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} fill={fill} isFocused={isFocused}>
      <Row gap={0}>
        {leading}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={focusInput}
          style={[
            styles.content,
            leading !== undefined && styles.afterLeading,
            trailing !== undefined && styles.beforeTrailing,
          ]}
        >
          <Text variant="caption" align={textAlign} aria-hidden>
            {visibleLabel ?? label}
          </Text>
          <TextInput
            ref={inputRef}
            accessibilityLabel={label}
            accessibilityHint={visibleLabel}
            value={field.value}
            onChangeText={handleChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            autoFocus={autoFocus && !dialogFocusRef}
            {...(hasSubmitKey(inputOptions) && {
              enterKeyHint: onSubmit ? 'done' : 'next',
              submitBehavior: 'submit',
              onSubmitEditing: onSubmit ?? (() => KeyboardController.setFocusTo('next')),
            })}
            placeholder={placeholder && maskText(placeholder)}
            keyboardAppearance={themeName}
            placeholderTextColor={colors.textMuted}
            underlineStyle={styles.underline}
            style={[
              styles.input,
              { textAlign },
              !inputOptions.multiline && { height: TEXT_STYLES.value.lineHeight * fontScale },
            ]}
            contentStyle={inputOptions.multiline ? styles.multilineText : styles.text}
            {...inputOptions}
          />
        </Pressable>
        {typeof trailing === 'string' ? (
          <Text color="textMuted" style={styles.unit}>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, ...FIELD_PADDING },
  afterLeading: { paddingLeft: 0 },
  beforeTrailing: { paddingRight: 0 },
  input: { paddingHorizontal: 0, backgroundColor: 'transparent' },
  underline: { display: 'none' },
  text: { fontFamily: FONTS.semiBold, paddingTop: 0, paddingBottom: 0 },
  multilineText: { minHeight: 64, fontSize: TEXT_STYLES.body.fontSize, paddingTop: 2, paddingBottom: 2 },
  unit: { paddingRight: FIELD_PADDING.paddingHorizontal },
});
