import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { DimensionName } from '@niyam/core/insights/dimensions';
import type { Finding, PositionSubset } from '@niyam/core/insights/finding';

import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Clock from 'lucide-react-native/icons/clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import Repeat from 'lucide-react-native/icons/repeat-2';
import TagIcon from 'lucide-react-native/icons/tag';
import { Fragment } from 'react';
import { View } from 'react-native';

import { formatPnl } from '@niyam/core/currency/format';

import { getPnlColor } from '../../theme/themes';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { FLAG_STYLES } from '../../ui/trades/flagStyles';

const DIMENSION_ICONS: Record<DimensionName, LucideIcon> = {
  underlying: ChartCandlestick,
  instrument: ChartCandlestick,
  side: ArrowUpDown,
  optionType: ArrowUpDown,
  tag: TagIcon,
  weekday: CalendarDays,
  entryHour: Clock,
  holdingTime: Hourglass,
  expiryDay: CalendarClock,
  tradeNumber: ListOrdered,
  previousResult: Repeat,
  gym: Dumbbell,
  water: Droplet,
};

const CERTAINTY_SUFFIXES: Record<Finding['certainty'], string> = {
  fact: '',
  confirmed: ' · confirmed',
  earlySign: ' · early sign',
};

function getSubsetIcon(subset: PositionSubset): LucideIcon {
  if (subset.kind === 'segment') return DIMENSION_ICONS[subset.dimension];
  return subset.kind === 'flag' ? FLAG_STYLES[subset.flagType].icon : Receipt;
}

export function FindingList({
  title,
  findings,
  emptyHint,
}: {
  title: string;
  findings: readonly Finding[];
  emptyHint: string;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeader title={title} />
      {findings.length === 0 && <Text>{emptyHint}</Text>}
      {findings.map(({ title: label, evidence, certainty, amount, subset }, index) => (
        <Fragment key={label}>
          {index > 0 && <Divider />}
          <ListRow
            icon={getSubsetIcon(subset)}
            iconColor={certainty === 'earlySign' ? 'textMuted' : getPnlColor(amount)}
            title={label}
            subtitle={evidence + CERTAINTY_SUFFIXES[certainty]}
            value={formatPnl(amount)}
            valueColor={getPnlColor(amount)}
            onPress={() => navigation.navigate('SubsetTrades', { label, subset })}
          />
        </Fragment>
      ))}
    </View>
  );
}
