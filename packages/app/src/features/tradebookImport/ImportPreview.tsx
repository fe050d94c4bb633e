import type { ReactNode } from 'react';
import type { ImportChoices } from '@niyam/core/tradebook/planning/choices';
import type { TradeTotals } from '@niyam/core/tradebook/planning/tradeTotals';
import type { Tradebook } from '@niyam/core/tradebook/reading/parseTradebook';
import type { FileActions } from './ImportFailure';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { DEFAULT_CHOICES } from '@niyam/core/tradebook/planning/choices';

import { useRunAction } from '../../state/actions';
import { useConfirmation } from '../../state/feedback';
import { ImportButton } from './ImportButton';
import { ImportFailure } from './ImportFailure';
import { ImportLayout } from './ImportLayout';
import { ImportOptions } from './ImportOptions';
import { ImportProgress } from './ImportProgress';
import { PlanSummary } from './PlanSummary';
import { QuestionList } from './QuestionList';
import { SkippedRows } from './SkippedRows';
import { useImportPlan } from './useImportPlan';

const DISCARD_CONFIRMATION = {
  title: 'Discard your answers?',
  message: 'Nothing from this file has been imported yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep going',
  isDestructive: true,
};

interface ImportPreviewProps extends FileActions {
  tradebook: Tradebook;
  onCancel: () => void;
  onImported: (totals: TradeTotals) => void;
}

export function ImportPreview({
  tradebook,
  onCancel,
  onImported,
  onPickFile,
  onMapColumns,
}: ImportPreviewProps): ReactNode {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const requestConfirmation = useConfirmation();
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const { plan, planError, progress, isPlanCurrent } = useImportPlan(tradebook, choices);
  const hasAnswers = choices.answers.size > 0;

  function updateChoices(changes: Partial<ImportChoices>): void {
    setChoices((previous) => ({ ...previous, ...changes }));
  }

  function leavePreview(onLeave: () => void): void {
    runAction(async () => {
      if (!hasAnswers || (await requestConfirmation(DISCARD_CONFIRMATION))) onLeave();
    });
  }

  usePreventRemove(hasAnswers, ({ data }) => leavePreview(() => navigation.dispatch(data.action)));

  if (!plan && planError)
    return <ImportFailure error={planError} onPickFile={onPickFile} onMapColumns={onMapColumns} />;
  if (!plan) return <ImportProgress title="Matching buys and sells" progress={progress} onCancel={onCancel} />;
  return (
    <ImportLayout
      footer={<ImportButton plan={plan} planError={planError} isPlanCurrent={isPlanCurrent} onImported={onImported} />}
    >
      <QuestionList
        questions={plan.questions}
        answers={choices.answers}
        onChange={(answers) => updateChoices({ answers })}
        header={
          <PlanSummary
            tradebook={tradebook}
            plan={plan}
            onPickFile={() => leavePreview(onPickFile)}
            onMapColumns={(columns) => leavePreview(() => onMapColumns(columns))}
          />
        }
        footer={
          <>
            <ImportOptions plan={plan} choices={choices} onChange={updateChoices} />
            <SkippedRows rows={tradebook.skippedRows} />
          </>
        }
      />
    </ImportLayout>
  );
}
