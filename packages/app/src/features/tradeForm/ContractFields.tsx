import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import { atom, useAtomValue } from 'jotai';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { groupBy } from '@niyam/core/collections/arrays';
import { INDEX_NAMES } from '@niyam/core/marketData/indices';
import { INSTRUMENT_LABELS, isOption } from '@niyam/core/trades/contract';
import { normalizeUnderlying } from '@niyam/core/trades/form/tradeFields';
import { needsTypedLotSize } from '@niyam/core/trades/form/tradeFormSchema';
import {
  isSymbolPrefix,
  suggestExpiry,
  suggestFromSymbol,
  suggestInstrumentType,
  suggestSize,
} from '@niyam/core/trades/form/tradeFormSuggestions';

import { settingsAtom } from '../../state/collections';
import { positionIndexAtom } from '../../state/positions';
import { Chip, ChipRow } from '../../ui/Chip';
import { FieldRow } from '../../ui/form/FieldRow';
import { SegmentedField } from '../../ui/form/SegmentedField';
import { SelectField } from '../../ui/form/SelectField';
import { TextField } from '../../ui/form/TextField';
import { createOptions } from '../../ui/options';
import { ExpiryField } from './ExpiryField';
import { getChosenValue, setFields, suggestFields } from './tradeForm';

const SUGGESTION_COUNT = 6;
const RECENT_POSITION_COUNT = 500;
const INSTRUMENT_OPTIONS = createOptions(INSTRUMENT_LABELS);
const OPTION_TYPE_OPTIONS = createOptions({ CE: 'CE', PE: 'PE' });

/** Both the underlyings and their trades are newest first. */
const recentTradesByUnderlyingAtom = atom((get) => {
  const positions = get(positionIndexAtom).positions.slice(-RECENT_POSITION_COUNT);
  return groupBy(positions.flatMap((position) => position.trades).reverse(), (trade) => trade.underlying);
});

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
  const recentTradesByUnderlying = useAtomValue(recentTradesByUnderlyingAtom);
  const knownUnderlyings = [...new Set([...recentTradesByUnderlying.keys(), ...INDEX_NAMES])];
  const [underlyingText, instrumentType] = useWatch({ control, name: ['underlying', 'instrumentType'] });
  const underlying = normalizeUnderlying(underlyingText);
  const appliedUnderlyingRef = useRef(underlying);

  function applySize(): void {
    if (isNewTrade) suggestFields(form, suggestSize(form.getValues(), stockLotSizes));
  }

  function applyExpiryAndSize(): void {
    if (isNewTrade) setFields(form, { expiry: suggestExpiry(form.getValues(), getChosenValue(form, 'expiry')) });
    applySize();
  }

  function applyInstrument(): void {
    setFields(form, { instrumentType: form.getValues('instrumentType') }, { shouldTouch: true });
    applyExpiryAndSize();
  }

  /** A new trade takes the instrument and lots of the last trade in that underlying. */
  function applyUnderlying(text: string): void {
    const name = normalizeUnderlying(text);
    setFields(form, { underlying: name });
    if (!isNewTrade || name === '' || name === appliedUnderlyingRef.current) return;
    appliedUnderlyingRef.current = name;
    const lastTrade = recentTradesByUnderlying.get(name)?.[0];
    const types = { chosenType: getChosenValue(form, 'instrumentType'), lastTradedType: lastTrade?.instrumentType };
    setFields(form, { instrumentType: suggestInstrumentType(name, types) });
    suggestFields(form, { strike: '', qty: String(lastTrade?.qty ?? '') });
    applyExpiryAndSize();
  }

  function applySymbol(text: string): void {
    const contract = suggestFromSymbol(text, form.getValues('entryDate'));
    if (!contract) return;
    setFields(form, contract, { shouldTouch: true });
    appliedUnderlyingRef.current = form.getValues('underlying');
    applySize();
  }

  function handleChangeText(text: string): void {
    if (!isSymbolPrefix(text)) applySymbol(text);
  }

  function handleBlur(text: string): void {
    applySymbol(text);
    applyUnderlying(form.getValues('underlying'));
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
          onChangeText={handleChangeText}
          onBlur={handleBlur}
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
          onChangeText={isNewTrade ? (lotSize) => suggestFields(form, { qty: lotSize }) : undefined}
        />
      )}
    </>
  );
}
