import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '../../ui/form/TextField';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { TextField } from '../../ui/form/TextField';
import { IconButton } from '../../ui/IconButton';

export function EmailField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>): ReactNode {
  return (
    <TextField
      label="Email"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Omit<TextFieldProps<Values>, 'label'>): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
