import type { ReactNode } from 'react';
import type { CategoryShare } from '@niyam/core/expenses/categories';

import { atom, useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatAmount, formatPercent } from '@niyam/core/currency/format';
import { calculateCategoryShares } from '@niyam/core/expenses/categories';

import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Dialog } from '../../ui/dialog/Dialog';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SegmentBar } from '../../ui/SegmentBar';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { getCategoryIcon, getCategoryRowProps } from './categoryIcons';
import { categoryLookupAtom, selectedExpensesAtom } from './expenseAtoms';

const MAX_LEGEND_COUNT = 4;

const sharesAtom = atom((get) => calculateCategoryShares(get(selectedExpensesAtom), get(categoryLookupAtom)));

function LegendEntry({ category, share }: CategoryShare): ReactNode {
  const backgroundColor = useTheme().colors[getCategoryIcon(category).color];
  return (
    <Row gap={4}>
      <View style={[styles.swatch, { backgroundColor }]} />
      <Text variant="caption" numberOfLines={1} style={styles.name}>
        {category.name}
      </Text>
      <Text variant="caption" color="text">
        {formatPercent(share, 0)}
      </Text>
    </Row>
  );
}

/** A bar and legend of the month's spending by category. It opens the amounts in a dialog. */
export function CategoryShares(): ReactNode {
  const shares = useAtomValue(sharesAtom);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (shares.length === 0) return null;
  const summary = shares.map(({ category, share }) => `${category.name} ${formatPercent(share, 0)}`).join(', ');

  return (
    <View>
      <Touchable label={`By category: ${summary}`} onPress={() => setIsDialogOpen(true)} style={styles.button}>
        <SegmentBar
          segments={shares.map(({ category, amount }) => ({ weight: amount, color: getCategoryIcon(category).color }))}
        />
        <Row wrap gap={6} justify="space-between">
          {shares.slice(0, MAX_LEGEND_COUNT).map((share) => (
            <LegendEntry key={share.category.id} {...share} />
          ))}
        </Row>
      </Touchable>
      <Dialog title="By category" isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)}>
        <View>
          {shares.map(({ category, amount, share }) => (
            <ListRow
              key={category.id}
              {...getCategoryRowProps(category)}
              subtitle={formatPercent(share)}
              value={formatAmount(amount)}
            />
          ))}
        </View>
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 10 },
  swatch: { width: 8, height: 8, borderRadius: 4 },
  name: { maxWidth: 120 },
});
