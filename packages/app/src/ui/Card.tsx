import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { RADII, SPACING } from '../theme/tokens';
import { Divider } from './layout';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  gap?: number;
  /** Takes an equal share of a `Row`. */
  fill?: boolean;
  /** Makes the whole card one button. The label should state the card's figures. */
  action?: { label: string; onPress: () => void };
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = SPACING.gap, fill, action, contentStyle }: CardProps): ReactNode {
  const style = [styles.content, { gap }, contentStyle];
  return (
    <PaperCard mode="outlined" style={[styles.card, fill && styles.fill]} contentStyle={styles.container}>
      {action ? (
        <Touchable {...action} style={style}>
          {children}
        </Touchable>
      ) : (
        <View style={style}>{children}</View>
      )}
    </PaperCard>
  );
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card gap={0} contentStyle={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card },
  // On iOS, Paper stretches the layer that has the outline only if the style sets a height.
  fill: { flex: 1, height: 'auto' },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: SPACING.card },
  rows: { paddingVertical: 2 },
});
