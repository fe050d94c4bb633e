import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { ChipRow } from '../../ui/Chip';
import { FieldMessage } from '../../ui/form/FieldFrame';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface ChipFieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** A chip that stays visible while the others scroll. */
  trailing: ReactNode;
  children: ReactNode;
}

export function ChipField({ label, error, hint, trailing, children }: ChipFieldProps): ReactNode {
  return (
    <View>
      <Row gap={6}>
        <Text variant="caption" style={styles.label}>
          {label}
        </Text>
        <ChipRow>{children}</ChipRow>
        <View>{trailing}</View>
      </Row>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 44, flexShrink: 0 },
});
