import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import { atom, useAtomValue } from 'jotai';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useMemo, useState } from 'react';

import { formatAmount, formatCount, formatPnl } from '@niyam/core/currency/format';
import { buildFinancialYearReport, findFirstFinancialYear } from '@niyam/core/reports/financialYear';
import { getFinancialYear } from '@niyam/core/time/calendar';
import { formatFinancialYear } from '@niyam/core/time/format';

import { todayAtom, useToday } from '../../state/clock';
import { expensesAtom, tradesAtom } from '../../state/collections';
import { getPnlColor } from '../../theme/themes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { HeadlineFigure } from '../../ui/Figure';
import { Pager } from '../../ui/Pager';
import { Screen, ScreenContent } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ReportSectionCard } from './ReportSectionCard';
import { ShareCsvCard } from './ShareCsvCard';

const firstYearAtom = atom((get) => findFirstFinancialYear(get(tradesAtom), get(expensesAtom), get(todayAtom)));

export function FinancialYearReportScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const trades = useAtomValue(tradesAtom);
  const firstYear = useAtomValue(firstYearAtom);
  const currentYear = getFinancialYear(today);
  const [year, setYear] = useState(currentYear);
  const report = useMemo(() => buildFinancialYearReport(trades, year, today), [trades, year, today]);
  const sections = report.sections.filter((section) => section.tradeCount > 0);

  return (
    <Screen title="Financial year">
      <ScreenContent>
        <Pager
          unit="year"
          hasPrevious={year > firstYear}
          hasNext={year < currentYear}
          onStep={(step) => setYear(year + step)}
        >
          <Text variant="value">{formatFinancialYear(year)}</Text>
        </Pager>
        {report.unsettledTradeCount > 0 && (
          <Banner
            message={`This report leaves out ${formatCount(report.unsettledTradeCount, 'expired position')} still open in your journal. Settle expired positions on Home.`}
          />
        )}
        {sections.length === 0 ? (
          <EmptyState
            icon={FileChartColumn}
            title="Nothing booked this year"
            hint="Profits and losses appear here in the year you exit."
          >
            <Button label="Import from broker" onPress={() => navigation.navigate('Import')} />
          </EmptyState>
        ) : (
          <>
            <HeadlineFigure
              label="Net P&L, 1 Apr to 31 Mar"
              value={formatPnl(report.netPnl)}
              color={getPnlColor(report.netPnl)}
              caption={`${formatPnl(report.grossPnl)} gross · ${formatAmount(report.charges)} charges`}
            />
            {sections.map((section) => (
              <ReportSectionCard key={section.category} section={section} />
            ))}
            <Text variant="caption">
              Turnover adds up each trade’s profit or loss, before charges and ignoring the sign. Accountants differ on
              adding option sale premium to it. Check these figures against your broker’s tax statement before you file.
            </Text>
          </>
        )}
        <ShareCsvCard report={report} year={year} />
      </ScreenContent>
    </Screen>
  );
}
