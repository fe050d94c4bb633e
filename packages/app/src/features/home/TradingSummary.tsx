import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { sumBy } from '@niyam/core/collections/arrays';
import { formatPnl } from '@niyam/core/currency/format';
import { convertDateToDayNumber } from '@niyam/core/time/ist';
import { getPositionsClosedOn } from '@niyam/core/trades/positionIndex';

import { useToday } from '../../state/clock';
import { positionIndexAtom } from '../../state/positions';
import { getPnlColor } from '../../theme/themes';
import { HeadlineFigure } from '../../ui/Figure';

export function TradingSummary(): ReactNode {
  const positions = getPositionsClosedOn(useAtomValue(positionIndexAtom), convertDateToDayNumber(useToday()));
  const netPnl = sumBy(positions, (position) => position.pnl);
  return <HeadlineFigure label="Today’s net P&L" value={formatPnl(netPnl)} color={getPnlColor(netPnl)} />;
}
