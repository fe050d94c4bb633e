import type { ReactNode } from 'react';
import type { HoldingGroup } from '@niyam/core/netWorth/holdings';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment } from 'react';
import { View } from 'react-native';

import { formatAmount, formatCount, formatPercent } from '@niyam/core/currency/format';
import { formatStaleHint, groupHoldings } from '@niyam/core/netWorth/holdings';

import { useToday } from '../../state/clock';
import { holdingsAtom } from '../../state/netWorth';
import { AddButton } from '../../ui/AddButton';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { SegmentBar } from '../../ui/SegmentBar';
import { CLASS_APPEARANCES, getHoldingNoun } from './classAppearance';
import { NetWorthChart } from './NetWorthChart';

function GroupRow({ group }: { group: HoldingGroup }): ReactNode {
  const navigation = useNavigation();
  const staleHint = formatStaleHint(group.holdings, useToday());
  const { label, icon, color } = CLASS_APPEARANCES[group.class];
  const count = formatCount(group.holdings.length, getHoldingNoun(group.class));
  return (
    <ListRow
      title={label}
      subtitle={staleHint ?? (group.class === 'loan' ? count : `${count} · ${formatPercent(group.share, 0)}`)}
      icon={icon}
      iconColor={color}
      value={formatAmount(group.total)}
      onPress={() => navigation.navigate('HoldingClass', { holdingClass: group.class })}
    />
  );
}

export function NetWorthSegment(): ReactNode {
  const navigation = useNavigation();
  const groups = groupHoldings(useAtomValue(holdingsAtom));
  const openHoldingForm = (): void => navigation.navigate('HoldingForm', {});

  if (groups.length === 0) {
    return (
      <EmptyState icon={Landmark} title="No assets yet" hint="Add what you own and owe to see your net worth.">
        <Button label="Add asset or loan" icon={Plus} onPress={openHoldingForm} />
      </EmptyState>
    );
  }
  return (
    <>
      <ScreenContent hasAddButton>
        <NetWorthChart />
        <SegmentBar
          segments={groups.map((group) => ({ weight: group.total, color: CLASS_APPEARANCES[group.class].color }))}
        />
        <View>
          {groups.map((group, index) => (
            <Fragment key={group.class}>
              {index > 0 && <Divider />}
              <GroupRow group={group} />
            </Fragment>
          ))}
        </View>
      </ScreenContent>
      <AddButton label="Add asset or loan" onPress={openHoldingForm} />
    </>
  );
}
