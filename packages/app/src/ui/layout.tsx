import type { ReactNode } from 'react';
import type { ViewProps, ViewStyle } from 'react-native';

import { View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  fill?: boolean;
}

export function Column({ gap = SPACING.gap, align, justify, fill, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      style={[
        { rowGap: gap, columnGap: gap, alignItems: align, justifyContent: justify, flex: fill ? 1 : undefined },
        style,
      ]}
      {...props}
    />
  );
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({ gap = 8, align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.border }} />;
}
