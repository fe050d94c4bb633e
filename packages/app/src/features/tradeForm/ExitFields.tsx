import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import { useAtomValue } from 'jotai';
import { useWatch } from 'react-hook-form';

import { isOption } from '@niyam/core/trades/contract';
import { suggestExitTime } from '@niyam/core/trades/form/tradeFormSuggestions';

import { currentMinuteAtom } from '../../state/clock';
import { FieldRow } from '../../ui/form/FieldRow';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { setFields } from './tradeForm';
import { TradeTimeField } from './TradeTimeField';

export function ExitFields({ form, isNewTrade }: TradeFormSectionProps & { isNewTrade: boolean }): ReactNode {
  const { control } = form;
  const nowMs = useAtomValue(currentMinuteAtom);
  const [instrumentType, exitDate, exitPrice, isExpiredWorthless] = useWatch({
    control,
    name: ['instrumentType', 'exitDate', 'exitPrice', 'isExpiredWorthless'],
  });
  const canExpireWorthless = isOption(instrumentType) && exitPrice === '';

  function updateExitTime(priceText: string): void {
    const input = form.getValues();
    if (priceText === '') setFields(form, { exitTime: '' });
    else if (input.exitTime === '') setFields(form, suggestExitTime(input, nowMs, isNewTrade));
  }

  return (
    <>
      {!(canExpireWorthless && isExpiredWorthless) && (
        <FieldRow>
          <TextField
            control={control}
            name="exitPrice"
            label="Exit price"
            placeholder="Still open"
            inputMode="decimal"
            onChangeText={updateExitTime}
          />
          <TradeTimeField
            control={control}
            name="exitTime"
            subject="Exit"
            date={exitDate}
            onChangeDate={(date) => setFields(form, { exitDate: date })}
          />
        </FieldRow>
      )}
      {canExpireWorthless && (
        <SwitchField
          control={control}
          name="isExpiredWorthless"
          label="Expired worthless"
          hint={isExpiredWorthless ? 'Closes at 0 on the expiry date.' : undefined}
        />
      )}
    </>
  );
}
