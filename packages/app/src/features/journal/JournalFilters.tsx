import type { ReactNode } from 'react';
import type { JournalFilter, PositionResult } from '@niyam/core/trades/journalFilter';

import { useAtomValue } from 'jotai';

import { INSTRUMENT_LABELS } from '@niyam/core/trades/contract';

import { recentTagsAtom } from '../../state/positions';
import { Chip, ChipRow } from '../../ui/Chip';
import { FilterChip } from '../../ui/FilterChip';
import { createOptions } from '../../ui/options';

const INSTRUMENT_OPTIONS = createOptions(INSTRUMENT_LABELS);
const RESULT_OPTIONS = createOptions<PositionResult>({ win: 'Wins', loss: 'Losses', open: 'Open' });

interface JournalFiltersProps {
  filter: JournalFilter;
  onChange: (changes: Partial<JournalFilter>) => void;
  onStartSelection: () => void;
}

export function JournalFilters({ filter, onChange, onStartSelection }: JournalFiltersProps): ReactNode {
  const tagOptions = useAtomValue(recentTagsAtom).map((tag) => ({ value: tag, label: tag }));
  return (
    <ChipRow>
      <FilterChip
        title="Instrument"
        options={INSTRUMENT_OPTIONS}
        value={filter.instrumentType}
        onChange={(instrumentType) => onChange({ instrumentType })}
      />
      <FilterChip
        title="Result"
        options={RESULT_OPTIONS}
        value={filter.result}
        onChange={(result) => onChange({ result })}
      />
      <FilterChip title="Tag" options={tagOptions} value={filter.tag} onChange={(tag) => onChange({ tag })} />
      <Chip label="Link legs" onPress={onStartSelection} />
    </ChipRow>
  );
}
