import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Column } from '../layout';
import { Text } from '../Text';
import { useErrorAnnouncement } from './useErrorAnnouncement';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Takes an equal share of a `Row`. Give that row `align="flex-start"`, as an error makes one field taller. */
  fill?: boolean;
}

interface FieldFrameProps {
  error?: string;
  hint?: string;
  fill?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldMessage({ error, hint }: Pick<FieldFrameProps, 'error' | 'hint'>): ReactNode {
  const styles = useStyles();
  useErrorAnnouncement(error);
  const message = error ?? hint;
  if (!message) return null;
  return (
    <Text
      variant="caption"
      role={error ? 'alert' : undefined}
      color={error ? 'loss' : undefined}
      style={styles.message}
    >
      {message}
    </Text>
  );
}

/** A field's filled box, with its error or hint below. */
export function FieldFrame({ error, hint, fill, isFocused, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={4} fill={fill}>
      <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>{children}</View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

export const FIELD_PADDING = { paddingHorizontal: 11, paddingVertical: 6 };

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    minHeight: 54,
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.loss },
  message: { paddingHorizontal: 2, paddingBottom: 4 },
}));
