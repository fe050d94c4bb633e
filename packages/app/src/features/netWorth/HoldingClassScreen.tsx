import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Holding, HoldingClass } from '@niyam/core/netWorth/holdings';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { formatAmount, formatPercent } from '@niyam/core/currency/format';
import { formatStaleHint, groupHoldings } from '@niyam/core/netWorth/holdings';
import { formatShortDate } from '@niyam/core/time/format';

import { useToday } from '../../state/clock';
import { holdingsAtom } from '../../state/netWorth';
import { AddButton } from '../../ui/AddButton';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { DeletableRow } from '../../ui/DeletableRow';
import { EmptyState } from '../../ui/EmptyState';
import { HeadlineFigure } from '../../ui/Figure';
import { Column, Divider } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { VirtualList } from '../../ui/VirtualList';
import { CLASS_APPEARANCES, getHoldingNoun } from './classAppearance';
import { useDeleteHolding } from './useDeleteHolding';

function HoldingRow({ holding }: { holding: Holding }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const deleteHolding = useDeleteHolding();
  const { icon, color } = CLASS_APPEARANCES[holding.class];
  return (
    <DeletableRow
      itemId={holding.id}
      title={holding.name}
      subtitle={formatStaleHint([holding], today) ?? `As of ${formatShortDate(holding.asOf, today)}`}
      icon={icon}
      iconColor={color}
      value={formatAmount(holding.value)}
      onPress={() => navigation.navigate('HoldingForm', { holdingId: holding.id })}
      onDelete={() => deleteHolding(holding)}
    />
  );
}

export function HoldingClassScreen({ route }: StaticScreenProps<{ holdingClass: HoldingClass }>): ReactNode {
  const { holdingClass } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const group = groupHoldings(useAtomValue(holdingsAtom)).find((candidate) => candidate.class === holdingClass);
  const { label, icon, color } = CLASS_APPEARANCES[holdingClass];
  const addAction = {
    label: `Add ${getHoldingNoun(holdingClass)}`,
    onPress: () => navigation.navigate('HoldingForm', { holdingClass }),
  };

  if (!group) {
    return (
      <Screen title={label}>
        <EmptyState icon={icon} iconColor={color} title="Nothing here" hint="Add one to count it in your net worth.">
          <Button icon={Plus} {...addAction} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={label}>
      <VirtualList
        data={group.holdings.map((holding) => ({ key: holding.id, type: 'holding', holding }))}
        ListHeaderComponent={
          <Column style={styles.header}>
            <HeadlineFigure
              label={holdingClass === 'loan' ? 'Total owed' : 'Total value'}
              value={formatAmount(Math.abs(group.total))}
              caption={group.share > 0 ? `${formatPercent(group.share)} of your assets` : undefined}
            />
            {formatStaleHint(group.holdings, today) && (
              <Banner icon={Clock} message="A value here may be out of date. Tap it to update it." />
            )}
          </Column>
        }
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <HoldingRow holding={item.holding} />}
      />
      <AddButton {...addAction} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 8 },
});
