import type { ReactNode } from 'react';

import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Column } from './layout';
import { Text } from './Text';

export function LoadingState({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column fill align="center" justify="center">
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
