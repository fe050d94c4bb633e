import type { ReactNode } from 'react';
import type { ImportPlan } from '@niyam/core/tradebook/planning/planImport';
import type { Tradebook } from '@niyam/core/tradebook/reading/parseTradebook';
import type { FileActions } from './ImportFailure';

import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useMemo } from 'react';

import { formatCount, formatInteger } from '@niyam/core/currency/format';
import { formatDateRange } from '@niyam/core/time/format';
import { getFormatLabel } from '@niyam/core/tradebook/formats/format';
import { calculateTradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';

import { useToday } from '../../state/clock';
import { Banner } from '../../ui/Banner';
import { TextButton } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { ListRow } from '../../ui/ListRow';
import { TotalsCard } from './TotalsCard';

interface PlanSummaryProps extends FileActions {
  tradebook: Tradebook;
  plan: ImportPlan;
}

export function PlanSummary({ tradebook, plan, onPickFile, onMapColumns }: PlanSummaryProps): ReactNode {
  const today = useToday();
  const totals = useMemo(() => calculateTradeTotals(plan.savedTrades), [plan]);
  const { format, fillCount, dateRange, skippedRows, mappedColumns } = tradebook;
  const isUpToDate = plan.savedTrades.length + plan.questions.length + plan.pendingContractCount === 0;
  return (
    <>
      <ListCard>
        <ListRow
          icon={FileSpreadsheet}
          iconColor="accent"
          title={getFormatLabel(format)}
          subtitle={`${formatCount(fillCount, 'fill')} · ${formatDateRange(dateRange, today)}`}
          trailing={<TextButton label="Change" onPress={onPickFile} />}
        />
        {mappedColumns && (
          <ListRow icon={Columns3} title="Match columns again" hasChevron onPress={() => onMapColumns(mappedColumns)} />
        )}
      </ListCard>
      <TotalsCard totals={totals}>
        <FigureRow label="Already in your journal" value={formatInteger(plan.duplicateTradeCount)} />
        {plan.replacedTrades.length > 0 && (
          <FigureRow label="Earlier trades updated" value={formatInteger(plan.replacedTrades.length)} />
        )}
        {skippedRows.length > 0 && <FigureRow label="Rows skipped" value={formatInteger(skippedRows.length)} />}
      </TotalsCard>
      {isUpToDate && <Banner color="accent" icon={CircleCheck} message="Your journal is up to date with this file." />}
    </>
  );
}
