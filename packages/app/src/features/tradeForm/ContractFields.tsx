import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import { atom, useAtomValue } from 'jotai';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { INDEX_NAMES } from '@niyam/core/marketData/indices';
import { INSTRUMENT_LABELS, isOption } from '@niyam/core/trades/contract';
import { normalizeUnderlying } from '@niyam/core/trades/form/tradeFields';
import { findNearestExpiry } from '@niyam/core/trades/form/tradeFormInput';
import { needsTypedLotSize } from '@niyam/core/trades/form/tradeFormSchema';
import { suggestFromSymbol, suggestInstrumentType, suggestSize } from '@niyam/core/trades/form/tradeFormSuggestions';
import { listRecentValues } from '@niyam/core/trades/recentValues';

import { settingsAtom } from '../../state/collections';
import { positionIndexAtom } from '../../state/positions';
import { Chip, ChipRow } from '../../ui/Chip';
import { FieldRow } from '../../ui/form/FieldRow';
import { SegmentedField } from '../../ui/form/SegmentedField';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { createOptions } from '../../ui/options';
import { ExpiryField } from './ExpiryField';
import { setFields, suggestFields } from './tradeForm';

const SUGGESTION_COUNT = 6;
const RECENT_POSITION_COUNT = 500;
const INSTRUMENT_OPTIONS = createOptions(INSTRUMENT_LABELS);
const OPTION_TYPE_OPTIONS = createOptions({ CE: 'CE', PE: 'PE' });

const knownUnderlyingsAtom = atom((get) => [
  ...new Set([
    ...listRecentValues(get(positionIndexAtom).positions.slice(-RECENT_POSITION_COUNT), (trade) => [trade.underlying]),
    ...INDEX_NAMES,
  ]),
]);

/** While a name is partly typed, the chips complete it. */
function listSuggestions(knownUnderlyings: string[], underlying: string): string[] {
  const completions = knownUnderlyings.includes(underlying)
    ? []
    : knownUnderlyings.filter((name) => name.startsWith(underlying));
  return (completions.length > 0 ? completions : knownUnderlyings).slice(0, SUGGESTION_COUNT);
}

export function ContractFields({ form, isNewTrade }: TradeFormSectionProps & { isNewTrade: boolean }): ReactNode {
  const { control } = form;
  const { stockLotSizes } = useAtomValue(settingsAtom);
  const knownUnderlyings = useAtomValue(knownUnderlyingsAtom);
  const [underlyingText, instrumentType] = useWatch({ control, name: ['underlying', 'instrumentType'] });
  const underlying = normalizeUnderlying(underlyingText);
  const appliedUnderlyingRef = useRef(underlying);

  function applySize(): void {
    if (isNewTrade) suggestFields(form, suggestSize(form.getValues(), stockLotSizes));
  }

  function applyInstrument(): void {
    if (isNewTrade) suggestFields(form, { expiry: findNearestExpiry(form.getValues(), form.getValues('entryDate')) });
    applySize();
  }

  function applyUnderlying(text: string): void {
    const name = normalizeUnderlying(text);
    setFields(form, { underlying: name });
    if (name === '' || name === appliedUnderlyingRef.current) return;
    appliedUnderlyingRef.current = name;
    if (isNewTrade) suggestFields(form, { instrumentType: suggestInstrumentType(name, instrumentType), strike: '' });
    applyInstrument();
  }

  function applySymbol(text: string): void {
    const contract = suggestFromSymbol(text, form.getValues('entryDate'));
    if (!contract) return;
    setFields(form, contract);
    appliedUnderlyingRef.current = form.getValues('underlying');
    applySize();
  }

  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="underlying"
          label="Underlying"
          placeholder="NIFTY 26300 CE"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          onChangeText={applySymbol}
          onBlur={applyUnderlying}
        />
        <SelectField
          control={control}
          name="instrumentType"
          label="Instrument"
          options={INSTRUMENT_OPTIONS}
          onChange={applyInstrument}
        />
      </FieldRow>
      <ChipRow>
        {listSuggestions(knownUnderlyings, underlying).map((name) => (
          <Chip key={name} label={name} isSelected={name === underlying} onPress={() => applyUnderlying(name)} />
        ))}
      </ChipRow>
      {isOption(instrumentType) && (
        <FieldRow>
          <TextField control={control} name="strike" label="Strike" inputMode="decimal" selectTextOnFocus />
          <SegmentedField control={control} name="optionType" label="Option type" options={OPTION_TYPE_OPTIONS} />
        </FieldRow>
      )}
      {instrumentType !== 'stock' && <ExpiryField form={form} />}
      {needsTypedLotSize({ underlying, instrumentType }) && (
        <TextField
          control={control}
          name="lotSize"
          label="Lot size"
          visibleLabel="Lot size · remembered for this stock"
          inputMode="numeric"
        />
      )}
    </>
  );
}
