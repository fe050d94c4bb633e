import type { ReactNode } from 'react';
import type { TradeFormSectionProps } from './tradeForm';

import { useWatch } from 'react-hook-form';

import { SIDE_LABELS } from '@niyam/core/trades/contract';
import { quantityField } from '@niyam/core/trades/form/tradeFields';
import { findNearestExpiry } from '@niyam/core/trades/form/tradeFormInput';
import { needsTypedLotSize } from '@niyam/core/trades/form/tradeFormSchema';

import { useLotSize } from '../../state/tradeEditing';
import { FieldRow } from '../../ui/form/FieldRow';
import { SegmentedField } from '../../ui/form/SegmentedField';
import { TextField } from '../../ui/form/TextField';
import { createOptions } from '../../ui/options';
import { QuantityField } from './QuantityField';
import { setFields, suggestFields } from './tradeForm';
import { TradeTimeField } from './TradeTimeField';

const SIDE_OPTIONS = createOptions(SIDE_LABELS).map((option) => ({ ...option, color: option.value }));

interface EntryFieldsProps extends TradeFormSectionProps {
  isNewTrade: boolean;
  onTimeBlur: () => void;
}

export function EntryFields({ form, isNewTrade, onTimeBlur }: EntryFieldsProps): ReactNode {
  const { control } = form;
  const [underlying, instrumentType, expiry, lotSizeText, entryDate] = useWatch({
    control,
    name: ['underlying', 'instrumentType', 'expiry', 'lotSize', 'entryDate'],
  });
  const contract = { underlying, instrumentType, expiry };
  const knownLotSize = useLotSize(contract);
  const lotSize = needsTypedLotSize(contract) ? (quantityField.safeParse(lotSizeText).data ?? null) : knownLotSize;

  /** A same-day exit and a nearest expiry move with the entry date. */
  function changeEntryDate(date: string): void {
    if (isNewTrade && expiry === findNearestExpiry(contract, entryDate))
      suggestFields(form, { expiry: findNearestExpiry(contract, date) });
    setFields(
      form,
      form.getValues('exitDate') === entryDate ? { entryDate: date, exitDate: date } : { entryDate: date },
    );
  }

  return (
    <>
      <FieldRow>
        <SegmentedField control={control} name="side" label="Side" options={SIDE_OPTIONS} />
        <QuantityField control={control} name="qty" lotSize={lotSize} />
      </FieldRow>
      <FieldRow>
        <TextField control={control} name="entryPrice" label="Entry price" inputMode="decimal" />
        <TradeTimeField
          control={control}
          name="entryTime"
          subject="Entry"
          date={entryDate}
          onChangeDate={changeEntryDate}
          onBlur={onTimeBlur}
        />
      </FieldRow>
    </>
  );
}
