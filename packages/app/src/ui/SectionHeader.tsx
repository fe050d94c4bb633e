import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** A total or a `TextButton`, on the right. */
  children?: ReactNode;
  /** Adds the space that separates the groups of a virtualised list. */
  isInList?: boolean;
}

export function SectionHeader({ title, children, isInList }: SectionHeaderProps): ReactNode {
  return (
    <Row style={isInList && styles.inList}>
      <Text variant="label" role="heading" fill>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  inList: { paddingTop: 14 },
});
