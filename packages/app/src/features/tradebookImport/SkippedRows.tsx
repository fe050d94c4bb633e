import type { ReactNode } from 'react';
import type { SkippedRow } from '@niyam/core/tradebook/reading/skipRules';

import { useMemo } from 'react';

import { formatInteger } from '@niyam/core/currency/format';
import { groupSkippedRows } from '@niyam/core/tradebook/reading/skipRules';

import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

const MAX_LISTED_ROW_COUNT = 4;

/** "Row 7" or "Rows 2, 3, 8, 9 and 12 more". */
function formatRowNumbers(rowNumbers: readonly number[]): string {
  const list = `${rowNumbers.length === 1 ? 'Row' : 'Rows'} ${rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ')}`;
  const unlistedCount = rowNumbers.length - MAX_LISTED_ROW_COUNT;
  return unlistedCount > 0 ? `${list} and ${formatInteger(unlistedCount)} more` : list;
}

export function SkippedRows({ rows }: { rows: readonly SkippedRow[] }): ReactNode {
  const groups = useMemo(() => groupSkippedRows(rows), [rows]);
  if (groups.length === 0) return null;
  return (
    <>
      <SectionHeader title="Skipped rows" isInList />
      <ListCard>
        {groups.map(({ label, rowNumbers }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={formatRowNumbers(rowNumbers)}
            value={formatInteger(rowNumbers.length)}
          />
        ))}
      </ListCard>
      <Text variant="caption">Niyam imports executed trades in stocks, futures and options on NSE and BSE.</Text>
    </>
  );
}
