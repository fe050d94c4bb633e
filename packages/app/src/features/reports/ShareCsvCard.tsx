import type { ReactNode } from 'react';
import type { FinancialYearReport } from '@niyam/core/reports/financialYear';

import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import List from 'lucide-react-native/icons/list';
import Share2 from 'lucide-react-native/icons/share-2';
import Wallet from 'lucide-react-native/icons/wallet';

import { serializeExpensesCsv, serializeReportCsv, serializeTradesCsv } from '@niyam/core/reports/csvExport';

import { useRunAction } from '../../state/actions';
import { useRecordStore, useServices } from '../../state/store';
import { ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';

interface ShareCsvCardProps {
  report: FinancialYearReport;
  year: number;
}

export function ShareCsvCard({ report, year }: ShareCsvCardProps): ReactNode {
  const store = useRecordStore();
  const { files } = useServices();
  const runAction = useRunAction();

  const csvFiles = [
    {
      title: 'Summary',
      subtitle: 'P&L and turnover for your accountant',
      icon: FileChartColumn,
      serializeCsv: () => serializeReportCsv(report),
    },
    {
      title: 'Trades',
      subtitle: 'The year’s trades, with tags and notes',
      icon: List,
      serializeCsv: () => serializeTradesCsv(store.getRecords('trades'), year),
    },
    {
      title: 'Expenses',
      subtitle: 'The year’s expenses, with categories',
      icon: Wallet,
      serializeCsv: () =>
        serializeExpensesCsv(store.getRecords('expenses'), store.getRecords('expenseCategories'), year),
    },
  ];

  async function shareCsv(title: string, serializeCsv: () => string): Promise<void> {
    const name = `niyam-${title.toLowerCase()}-fy${year}-${String(year + 1).slice(2)}.csv`;
    await files.shareFile({ name, mimeType: 'text/csv', content: serializeCsv() });
  }

  return (
    <>
      <SectionHeader title="Share as CSV" isInList />
      <ListCard>
        {csvFiles.map(({ serializeCsv, ...row }) => (
          <ListRow
            key={row.title}
            {...row}
            accessory={<Icon icon={Share2} color="accent" />}
            onPress={() => runAction(() => shareCsv(row.title, serializeCsv))}
          />
        ))}
      </ListCard>
    </>
  );
}
