import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { linkTrades } from '@niyam/core/trades/spreads';

import { useRunAction } from '../../state/actions';
import { useToast } from '../../state/feedback';
import { positionIndexAtom } from '../../state/positions';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { ScreenFooter } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useBackButton } from '../../ui/useBackButton';

export function SelectionBar({
  selectedIds,
  onClose,
}: {
  selectedIds: readonly string[];
  onClose: () => void;
}): ReactNode {
  const store = useRecordStore();
  const { positions } = useAtomValue(positionIndexAtom);
  const runAction = useRunAction();
  const showToast = useToast();
  useBackButton(onClose);

  async function linkSelection(): Promise<void> {
    const trades = positions
      .filter((position) => selectedIds.includes(position.id))
      .flatMap((position) => position.trades);
    await store.runTransaction((transaction) =>
      linkTrades(
        transaction,
        trades.map((trade) => trade.id),
      ),
    );
    showToast({ message: `${trades.length} legs linked as one spread` });
    onClose();
  }

  return (
    <ScreenFooter isAboveTabBar>
      <Text>
        {selectedIds.length < 2
          ? 'Choose the legs of one spread.'
          : `${selectedIds.length} chosen. They will count as one trade.`}
      </Text>
      <Row wrap>
        <Button label="Cancel" variant="secondary" fill onPress={onClose} />
        <Button
          label="Link as spread"
          fill
          disabled={selectedIds.length < 2}
          onPress={() => runAction(linkSelection)}
        />
      </Row>
    </ScreenFooter>
  );
}
