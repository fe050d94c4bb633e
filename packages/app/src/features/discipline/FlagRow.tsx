import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import Check from 'lucide-react-native/icons/check';

import { acknowledgeFlags } from '@niyam/core/discipline/acknowledgements';
import { FLAG_TITLES, formatFlagDetail } from '@niyam/core/discipline/flagText';
import { formatContract } from '@niyam/core/trades/contract';

import { useCommitAction } from '../../state/actions';
import { acknowledgedFlagIdsAtom } from '../../state/flags';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { FLAG_STYLES } from '../../ui/trades/flagStyles';

export function FlagRow({ flag }: { flag: Flag }): ReactNode {
  const navigation = useNavigation();
  const commitAction = useCommitAction();
  const isAcknowledged = useAtomValue(acknowledgedFlagIdsAtom).has(flag.id);
  const { icon, color } = FLAG_STYLES[flag.type];
  const title = FLAG_TITLES[flag.type];
  const contract = formatContract(flag.trade);
  return (
    <ListRow
      icon={icon}
      iconColor={isAcknowledged ? 'textMuted' : color}
      title={isAcknowledged ? `${title} · Acknowledged` : title}
      titleColor={isAcknowledged ? 'text' : undefined}
      subtitle={`${contract} · ${formatFlagDetail(flag)}`}
      onPress={() => navigation.navigate('TradeDetail', { tradeId: flag.trade.id })}
      trailing={
        !isAcknowledged && (
          <IconButton
            icon={Check}
            variant="outlined"
            label={`Acknowledge: ${title}, ${contract}`}
            onPress={() => commitAction((transaction) => acknowledgeFlags(transaction, [flag]))}
          />
        )
      }
    />
  );
}
