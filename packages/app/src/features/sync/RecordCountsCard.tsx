import type { ReactNode } from 'react';

import { atom, useAtomValue } from 'jotai';

import { formatInteger } from '@niyam/core/currency/format';

import {
  aiBriefingsAtom,
  assetsAtom,
  expensesAtom,
  gymSessionsAtom,
  storedGoalsAtom,
  tradesAtom,
} from '../../state/collections';
import { Card } from '../../ui/Card';
import { Figure, FigureGrid } from '../../ui/Figure';
import { SectionHeader } from '../../ui/SectionHeader';

const recordCountsAtom = atom((get) => ({
  Trades: get(tradesAtom).length,
  Goals: get(storedGoalsAtom).length,
  Expenses: get(expensesAtom).length,
  Assets: get(assetsAtom).length,
  Workouts: get(gymSessionsAtom).length,
  'AI briefings': get(aiBriefingsAtom).length,
}));

/** Lets the user compare two devices at a glance. */
export function RecordCountsCard(): ReactNode {
  const recordCounts = useAtomValue(recordCountsAtom);
  return (
    <Card>
      <SectionHeader title="On this phone" />
      <FigureGrid>
        {Object.entries(recordCounts).map(([label, count]) => (
          <Figure key={label} label={label} value={formatInteger(count)} />
        ))}
      </FigureGrid>
    </Card>
  );
}
