import type { ReactNode } from 'react';
import type { ImportChoices } from '@niyam/core/tradebook/planning/choices';
import type { ImportPlan } from '@niyam/core/tradebook/planning/planImport';

import { useAtomValue } from 'jotai';

import { formatCount } from '@niyam/core/currency/format';

import { activeAllocationsAtom } from '../../state/goals';
import { ListCard } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';

interface OptionRow {
  choice: Exclude<keyof ImportChoices, 'answers' | 'allocations'>;
  /** The row appears when this is above 0. */
  getCount: (plan: ImportPlan) => number;
  getTitle: (count: number) => string;
  subtitle: string;
}

const OPTION_ROWS: readonly OptionRow[] = [
  {
    choice: 'rematchesEditedTrades',
    getCount: (plan) => plan.rematchedEditCount,
    getTitle: (count) => `Rebuild ${formatCount(count, 'trade')} you edited`,
    subtitle: 'This file changes their fills. Notes, tags and stop-loss stay.',
  },
  {
    choice: 'replacesManualTrades',
    getCount: (plan) => plan.manualDuplicateCount,
    getTitle: (count) => `Replace ${formatCount(count, 'trade')} you logged by hand`,
    subtitle: 'Notes, tags and stop-loss stay. If off, you keep both copies.',
  },
  {
    choice: 'replacesOtherReports',
    getCount: (plan) => plan.otherReportFillCount,
    getTitle: () => 'Replace days from another report',
    subtitle: 'Some days are already in from this broker’s other report',
  },
  {
    choice: 'restoresDeletedTrades',
    getCount: (plan) => plan.deletedFillCount,
    getTitle: (count) => `Bring back ${formatCount(count, 'deleted fill')}`,
    subtitle: 'From trades you deleted after an earlier import',
  },
  {
    choice: 'linksSpreads',
    getCount: (plan) => plan.spreadCount,
    getTitle: (count) => `Link ${formatCount(count, 'spread')}`,
    subtitle: 'Legs opened within a minute count as one position',
  },
  {
    choice: 'acknowledgesOldFlags',
    getCount: (plan) => plan.savedTrades.length,
    getTitle: () => 'Mark old flags as acknowledged',
    subtitle: 'Flags from before today stay in your history',
  },
];

interface ImportOptionsProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}

export function ImportOptions({ plan, choices, onChange }: ImportOptionsProps): ReactNode {
  const activeAllocations = useAtomValue(activeAllocationsAtom);
  const rows = OPTION_ROWS.filter(({ getCount }) => getCount(plan) > 0);
  if (rows.length === 0) return null;
  return (
    <>
      <SectionHeader title="Options" isInList />
      <ListCard>
        {rows.map(({ choice, getCount, getTitle, subtitle }) => (
          <SwitchRow
            key={choice}
            title={getTitle(getCount(plan))}
            subtitle={subtitle}
            value={choices[choice]}
            onChange={(isOn) => onChange({ [choice]: isOn })}
          />
        ))}
        {activeAllocations.length > 0 && plan.savedTrades.length > 0 && (
          <SwitchRow
            title="Set wins aside for goals"
            subtitle="Uses your goals’ current percentages"
            value={choices.allocations.length > 0}
            onChange={(isOn) => onChange({ allocations: isOn ? activeAllocations : [] })}
          />
        )}
      </ListCard>
    </>
  );
}
