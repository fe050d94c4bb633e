import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../theme/tokens';
import { IconBadge } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  hint: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  illustration?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  icon,
  iconColor = 'accent',
  illustration,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {icon ? <IconBadge icon={icon} color={iconColor} size={64} /> : illustration}
      <Column gap={6}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text align="center">{hint}</Text>
      </Column>
      <Column gap={10} style={styles.actions}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 22,
    paddingHorizontal: SPACING.screen,
    paddingVertical: 32,
  },
  actions: { minWidth: 240 },
});
