import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import { useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { isOption } from '@niyam/core/trades/contract';

import { FieldRow } from '../../ui/form/FieldRow';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { setFields } from './tradeForm';
import { TradeTimeField } from './TradeTimeField';

interface ExitFieldsProps extends TradeFormSectionProps {
  onPriceTyped: () => void;
}

export function ExitFields({ form, onPriceTyped }: ExitFieldsProps): ReactNode {
  const { control } = form;
  const [instrumentType, exitDate, exitPrice, isExpiredWorthless] = useWatch({
    control,
    name: ['instrumentType', 'exitDate', 'exitPrice', 'isExpiredWorthless'],
  });
  const clearedTimeRef = useRef('');
  const canExpireWorthless = isOption(instrumentType) && exitPrice === '';

  /** A price that is deleted and typed again gets its time back, so correcting a typo does not move the exit. */
  function updateExitTime(priceText: string): void {
    const exitTime = form.getValues('exitTime') || clearedTimeRef.current;
    if (priceText === '') {
      clearedTimeRef.current = exitTime;
      setFields(form, { exitTime: '' });
    } else {
      setFields(form, { exitTime });
      onPriceTyped();
    }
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
