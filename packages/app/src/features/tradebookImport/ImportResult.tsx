import type { ReactNode } from 'react';
import type { TradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';

import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet } from 'react-native';

import { formatCount } from '@niyam/core/currency/format';

import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconBadge } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ImportLayout } from './ImportLayout';
import { TotalsCard } from './TotalsCard';
import { UndoImportCard } from './UndoImportCard';

interface ImportResultProps {
  totals: TradeTotals;
  onPickFile: () => void;
  onUndone: () => void;
}

export function ImportResult({ totals, onPickFile, onUndone }: ImportResultProps): ReactNode {
  const navigation = useNavigation();

  function showStats(): void {
    navigation.navigate('Main', { screen: 'Trades', params: { segment: 'stats' } }, { pop: true });
  }

  return (
    <ImportLayout footer={<Button label="See your stats" onPress={showStats} />}>
      <ScreenContent>
        <Column align="center" gap={16} style={styles.heading}>
          <IconBadge icon={CircleCheck} color="accent" size={64} />
          <Text variant="title" align="center" role="alert">
            {`${formatCount(totals.closedTradeCount + totals.openTradeCount, 'trade')} imported`}
          </Text>
        </Column>
        <TotalsCard totals={totals} />
        <ListCard>
          <ListRow
            icon={FileUp}
            iconColor="accent"
            title="Import another file"
            subtitle="An earlier or later period, or another broker"
            hasChevron
            onPress={onPickFile}
          />
        </ListCard>
        <UndoImportCard onUndone={onUndone} />
      </ScreenContent>
    </ImportLayout>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: 20 },
});
