import type { ReactNode } from 'react';
import type { ImportPlan } from '@niyam/core/tradebook/planning/planImport';
import type { TradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';

import { useSetAtom } from 'jotai';
import { useState } from 'react';

import { formatCount } from '@niyam/core/currency/format';
import { applyImport } from '@niyam/core/tradebook/applyImport';
import { calculateTradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';

import { getErrorMessage, useConfirmation } from '../../state/feedback';
import { useRecordStore, useServices } from '../../state/store';
import { waitForPaint } from '../../state/waitForPaint';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { lastReceiptAtom } from './lastReceipt';

interface ImportButtonProps {
  plan: ImportPlan;
  planError: unknown;
  isPlanCurrent: boolean;
  onImported: (totals: TradeTotals) => void;
}

function getButtonLabel({ savedTrades, pendingContractCount }: ImportPlan): string {
  if (savedTrades.length > 0) return `Import ${formatCount(savedTrades.length, 'trade')}`;
  return pendingContractCount > 0 ? 'Waiting for your answer' : 'Nothing new to import';
}

export function ImportButton({ plan, planError, isPlanCurrent, onImported }: ImportButtonProps): ReactNode {
  const store = useRecordStore();
  const { haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const setLastReceipt = useSetAtom(lastReceiptAtom);
  const [{ isSaving, saveError }, setSaveState] = useState<{ isSaving: boolean; saveError?: unknown }>({
    isSaving: false,
  });
  const error = planError ?? saveError;

  function confirmPendingContracts(): Promise<boolean> {
    return requestConfirmation({
      title: `Leave out ${formatCount(plan.pendingContractCount, 'contract')}?`,
      message:
        'Without your answer their P&L could be wrong, so they won’t be imported. You can import this file again later.',
      confirmLabel: 'Import the rest',
      cancelLabel: 'Go back',
    });
  }

  async function importTrades(): Promise<void> {
    if (plan.pendingContractCount > 0 && !(await confirmPendingContracts())) return;
    setSaveState({ isSaving: true });
    await waitForPaint();
    try {
      setLastReceipt(await applyImport(store, plan));
      haptics.playImpact();
      onImported(calculateTradeTotals(plan.savedTrades));
    } catch (writeError) {
      setSaveState({ isSaving: false, saveError: writeError });
    }
  }

  return (
    <>
      {error ? <Banner message={getErrorMessage(error)} color="loss" /> : null}
      <Button
        label={getButtonLabel(plan)}
        isLoading={isSaving}
        disabled={!isPlanCurrent || plan.savedTrades.length === 0}
        onPress={() => void importTrades()}
      />
    </>
  );
}
