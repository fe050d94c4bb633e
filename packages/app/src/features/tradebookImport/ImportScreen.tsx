import type { ReactNode } from 'react';
import type { TradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';
import type { TableColumn } from '@niyam/core/tradebook/reading/layout';

import { useState } from 'react';

import { AmbiguousDateError } from '@niyam/core/tradebook/reading/dateOrder';

import { ColumnMappingForm } from './ColumnMappingForm';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { ImportStart } from './ImportStart';
import { useTradebookReader } from './useTradebookReader';

export function ImportScreen(): ReactNode {
  const { state, pickFile, parseAgain, resetReader } = useTradebookReader();
  const [columnsToMap, setColumnsToMap] = useState<readonly TableColumn[] | null>(null);
  const [importedTotals, setImportedTotals] = useState<TradeTotals | null>(null);

  function handleMappingSaved(): void {
    setColumnsToMap(null);
    parseAgain();
  }

  function handleImported(totals: TradeTotals): void {
    setImportedTotals(totals);
    resetReader();
  }

  if (columnsToMap) return <ColumnMappingForm columns={columnsToMap} onSaved={handleMappingSaved} />;
  switch (state.status) {
    case 'idle':
      if (!importedTotals) return <ImportStart onPickFile={pickFile} />;
      return <ImportResult totals={importedTotals} onPickFile={pickFile} onUndone={() => setImportedTotals(null)} />;
    case 'reading':
      return <ImportProgress title="Reading your file" progress={state.progress} onCancel={resetReader} />;
    case 'failed':
      if (state.error instanceof AmbiguousDateError)
        return <DateOrderQuestion example={state.error.example} onChoose={parseAgain} />;
      return <ImportFailure error={state.error} onPickFile={pickFile} onMapColumns={setColumnsToMap} />;
    case 'ready':
      return (
        <ImportPreview
          tradebook={state.tradebook}
          onPickFile={pickFile}
          onMapColumns={setColumnsToMap}
          onCancel={resetReader}
          onImported={handleImported}
        />
      );
  }
}
