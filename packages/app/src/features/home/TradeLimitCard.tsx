import type { ReactNode } from 'react';
import type { PositionResult } from '@niyam/core/trades/journalFilter';
import type { Position } from '@niyam/core/trades/positions';
import type { ColorName } from '../../theme/themes';
import type { BarSegment } from '../../ui/SegmentBar';

import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';

import { formatCount } from '@niyam/core/currency/format';
import { getPositionResult } from '@niyam/core/trades/journalFilter';

import { todayReviewAtom } from '../../state/analysis';
import { currentLimitsAtom } from '../../state/flags';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { ProgressBar, SegmentBar } from '../../ui/SegmentBar';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { openFlagCountAtom } from './tradingAtoms';

/** Beyond this, one segment a trade would be too narrow to see. */
const MAX_SEGMENT_COUNT = 30;
const RESULT_COLORS: Record<PositionResult, ColorName> = { win: 'profit', loss: 'loss', open: 'long' };

function createSegment(position: Position | undefined): BarSegment {
  return { weight: 1, color: position ? RESULT_COLORS[getPositionResult(position)] : 'surfaceRaised' };
}

export function TradeLimitCard(): ReactNode {
  const navigation = useNavigation();
  const { enteredPositions } = useAtomValue(todayReviewAtom);
  const { dailyTradeLimit } = useAtomValue(currentLimitsAtom);
  const openFlagCount = useAtomValue(openFlagCountAtom);
  const segmentCount = Math.max(dailyTradeLimit, enteredPositions.length);
  const usage = `${enteredPositions.length} of ${formatCount(dailyTradeLimit, 'trade')} used`;
  const flagLabel = openFlagCount > 0 ? formatCount(openFlagCount, 'open flag') : 'No open flags';

  return (
    <Card
      gap={10}
      action={{
        label: `${usage}, ${flagLabel}`,
        onPress: () => navigation.navigate('Main', { screen: 'Trades', params: { segment: 'discipline' } }),
      }}
    >
      <Row wrap gap={4} justify="space-between">
        <Text variant="strong">{usage}</Text>
        <Tag label={flagLabel} color={openFlagCount > 0 ? 'warning' : 'profit'} />
      </Row>
      {segmentCount <= MAX_SEGMENT_COUNT ? (
        <SegmentBar
          height={6}
          segments={Array.from({ length: segmentCount }, (_, index) => createSegment(enteredPositions[index]))}
        />
      ) : (
        <ProgressBar label={usage} progress={enteredPositions.length / dailyTradeLimit} color="long" />
      )}
    </Card>
  );
}
