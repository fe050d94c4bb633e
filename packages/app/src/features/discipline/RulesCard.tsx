import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { formatAmount, formatCount } from '@niyam/core/currency/format';

import { currentLimitsAtom } from '../../state/flags';
import { TextButton } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

export function RulesCard(): ReactNode {
  const navigation = useNavigation();
  const { dailyTradeLimit, revengeWindowMin, dailyLossLimit } = useAtomValue(currentLimitsAtom);
  const rules = [`${formatCount(dailyTradeLimit, 'trade')} a day`, `wait ${revengeWindowMin} min after a loss`];
  if (dailyLossLimit !== null) rules.push(`stop at a ${formatAmount(dailyLossLimit)} loss`);
  return (
    <ListCard>
      <ListRow
        title="Your rules"
        subtitle={rules.join(' · ')}
        trailing={<TextButton label="Edit rules" onPress={() => navigation.navigate('DisciplineRules')} />}
      />
    </ListCard>
  );
}
