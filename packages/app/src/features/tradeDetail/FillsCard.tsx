import type { ReactNode } from 'react';
import type { Fill, Trade } from '@niyam/core/trades/schema';

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { formatPrice } from '@niyam/core/currency/format';
import { calculateAveragePrice } from '@niyam/core/trades/fills';

import { useToday } from '../../state/clock';
import { TextButton } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { formatFillAction, formatFillTime } from './fillText';

const FIRST_PAGE_SIZE = 10;
const SOURCE_SUFFIXES: Record<Fill['source'], string> = {
  manual: '',
  import: ' · imported',
  settlement: ' · at expiry',
};

export function FillsCard({ trade }: { trade: Trade }): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [rowLimit, setRowLimit] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      <SectionHeader title={`Fills · ${trade.fills.length}`} />
      <ListCard>
        {trade.fills.slice(0, rowLimit).map((fill) => (
          <ListRow
            key={fill.id}
            title={`${formatFillAction(fill.side, fill.qty)} at ${formatPrice(calculateAveragePrice(fill.value, fill.qty))}`}
            subtitle={formatFillTime(fill, today) + SOURCE_SUFFIXES[fill.source]}
            hasChevron
            onPress={() => navigation.navigate('FillForm', { trade, subject: fill })}
          />
        ))}
        {trade.fills.length > rowLimit && (
          <TextButton label="Show more fills" onPress={() => setRowLimit(2 * rowLimit)} />
        )}
      </ListCard>
    </>
  );
}
