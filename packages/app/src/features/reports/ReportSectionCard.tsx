import type { ReactNode } from 'react';
import type { ReportSection } from '@niyam/core/reports/financialYear';

import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Landmark from 'lucide-react-native/icons/landmark';
import Zap from 'lucide-react-native/icons/zap';

import { formatAmount, formatInteger, formatPnl } from '@niyam/core/currency/format';

import { getPnlColor } from '../../theme/themes';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { IconBadge } from '../../ui/Icon';
import { Column, Divider, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

const BADGES = {
  derivatives: { icon: ChartCandlestick, color: 'accent' },
  intraday: { icon: Zap, color: 'warning' },
  shortTerm: { icon: CalendarRange, color: 'long' },
  longTerm: { icon: Landmark, color: 'chartTertiary' },
} as const;

export function ReportSectionCard({ section }: { section: ReportSection }): ReactNode {
  const { turnover, optionSalePremium, netPnl } = section;
  return (
    <Card gap={10}>
      <Row gap={12}>
        <IconBadge {...BADGES[section.category]} />
        <Column fill gap={1}>
          <Text variant="strong" role="heading">
            {section.title}
          </Text>
          <Text variant="caption">{section.taxHead}</Text>
        </Column>
      </Row>
      <FigureRow label="Trades" value={formatInteger(section.tradeCount)} />
      <FigureRow label="Gross P&L" value={formatPnl(section.grossPnl)} />
      <FigureRow label="Charges" value={formatAmount(section.charges)} />
      <FigureRow label="Net P&L" value={formatPnl(netPnl)} color={getPnlColor(netPnl)} />
      {turnover !== null && (
        <>
          <Divider />
          <FigureRow label="Turnover" value={formatAmount(turnover)} />
        </>
      )}
      {optionSalePremium !== null && <FigureRow label="Option sale premium" value={formatAmount(optionSalePremium)} />}
    </Card>
  );
}
