import type { ReactNode } from 'react';
import type { StatusSummary } from './syncStatus';

import { StyleSheet } from 'react-native';

import { IconBadge } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function SyncHeader({ icon, color, title, message }: StatusSummary): ReactNode {
  return (
    <Column align="center" gap={18} style={styles.header}>
      <IconBadge icon={icon} color={color} size={64} />
      <Column gap={6} style={styles.texts}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text align="center">{message}</Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 20, paddingBottom: 14 },
  texts: { alignSelf: 'stretch' },
});
