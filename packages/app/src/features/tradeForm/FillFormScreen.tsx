import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FillFormInput, FillFormSubject, FillFormValues, NewFillKind } from '@niyam/core/trades/form/fillForm';
import type { Fill, Trade } from '@niyam/core/trades/schema';

import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { formatInteger, formatPrice } from '@niyam/core/currency/format';
import { deleteFill, saveFill, upsertFill } from '@niyam/core/trades/actions';
import { applyTradeEdit } from '@niyam/core/trades/applyTradeEdit';
import { formatContract, isOption, SIDE_LABELS } from '@niyam/core/trades/contract';
import { calculateOpenQuantity } from '@niyam/core/trades/fills';
import { createFillFormSchema, createFillInput } from '@niyam/core/trades/form/fillForm';
import { previewPosition } from '@niyam/core/trades/form/tradePreview';
import { ENTRY_SIDES } from '@niyam/core/trades/manualFills';

import { useRunAction } from '../../state/actions';
import { disciplineRulesAtom } from '../../state/collections';
import { useConfirmation } from '../../state/feedback';
import { positionIndexAtom } from '../../state/positions';
import { tradeEditContextAtom, useLotSize, useTradeTransaction } from '../../state/tradeEditing';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { FieldRow } from '../../ui/form/FieldRow';
import { FormScreen } from '../../ui/form/FormScreen';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Tag } from '../../ui/Tag';
import { FlagBanner } from '../../ui/trades/FlagBanner';
import { ChargesField } from './ChargesField';
import { OutcomeRow } from './OutcomeRow';
import { QuantityField } from './QuantityField';
import { TradeTimeField } from './TradeTimeField';
import { useOtherLegs } from './useOtherLegs';

const TITLES: Record<NewFillKind, string> = {
  close: 'Close trade',
  closePart: 'Close part',
  add: 'Add quantity',
  settle: 'Settle at expiry',
};
const DELETE_CONFIRMATION = {
  title: 'Delete this fill?',
  message: 'The trade’s quantity and P&L will be worked out without it.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function TradeSummary({ trade }: { trade: Trade }): ReactNode {
  const size =
    trade.status === 'open' ? `${formatInteger(calculateOpenQuantity(trade.fills))} open` : formatInteger(trade.qty);
  return (
    <ListCard>
      <ListRow
        title={formatContract(trade)}
        subtitle={`${size} at ${formatPrice(trade.entryPrice)}`}
        accessory={<Tag label={SIDE_LABELS[trade.side]} color={trade.side} />}
      />
    </ListCard>
  );
}

export function FillFormScreen({ route }: StaticScreenProps<{ trade: Trade; subject: FillFormSubject }>): ReactNode {
  const { trade, subject } = route.params;
  const editContext = useAtomValue(tradeEditContextAtom);
  const lotSize = useLotSize(trade);
  const runTradeTransaction = useTradeTransaction();
  const requestConfirmation = useConfirmation();
  const runAction = useRunAction();
  const [isDeleted, setIsDeleted] = useState(false);
  const schema = createFillFormSchema(trade, subject);
  const form = useSaveForm({ schema, defaultValues: createFillInput(trade, subject, lotSize, editContext.nowMs) });
  const { control } = form;

  const input = useWatch({ control }) as FillFormInput;
  const values = schema.safeParse(input).data;
  const preview = values
    ? applyTradeEdit(
        trade,
        { ...trade, fills: upsertFill(trade.fills, values.fill), typedCharges: values.typedCharges },
        editContext,
      )
    : trade;
  const { position, flags } = previewPosition(
    preview,
    useOtherLegs(trade),
    useAtomValue(positionIndexAtom),
    useAtomValue(disciplineRulesAtom),
  );
  const stopLossFlag = flags.find((flag) => flag.type === 'stoploss');
  const isEditing = typeof subject !== 'string';
  const fieldSubject = (isEditing ? subject.side === ENTRY_SIDES[trade.side] : subject === 'add') ? 'Entry' : 'Exit';

  function saveValues(parsedValues: FillFormValues): Promise<Trade> {
    return runTradeTransaction((transaction, context) => saveFill(transaction, trade.id, parsedValues, context));
  }

  async function confirmDelete(fill: Fill): Promise<void> {
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    await runTradeTransaction((transaction, context) => deleteFill(transaction, trade.id, fill.id, context));
    setIsDeleted(true);
  }

  return (
    <FormScreen
      form={form}
      shouldClose={isDeleted}
      title={isEditing ? 'Edit fill' : TITLES[subject]}
      actions={
        isEditing &&
        trade.fills.length > 1 && (
          <IconButton icon={Trash} label="Delete fill" onPress={() => runAction(() => confirmDelete(subject))} />
        )
      }
      footer={
        <>
          <OutcomeRow position={position} />
          <Button label="Save" isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />
        </>
      }
    >
      <TradeSummary trade={trade} />
      {subject === 'settle' && (
        <TextField
          control={control}
          name="price"
          label="Settlement price"
          inputMode="decimal"
          autoFocus
          hint={
            isOption(trade.instrumentType) ? 'The option’s own value at expiry, not the underlying’s price.' : undefined
          }
        />
      )}
      {subject !== 'settle' && !input.isExpiredWorthless && (
        <>
          <FieldRow>
            <TextField
              control={control}
              name="price"
              label={`${fieldSubject} price`}
              inputMode="decimal"
              autoFocus={!isEditing}
            />
            <TradeTimeField
              control={control}
              name="time"
              subject={fieldSubject}
              date={input.date}
              onChangeDate={(date) => form.setValue('date', date, { shouldDirty: true })}
            />
          </FieldRow>
          <QuantityField control={control} name="qty" lotSize={lotSize} />
        </>
      )}
      {subject === 'close' && isOption(trade.instrumentType) && (
        <SwitchField
          control={control}
          name="isExpiredWorthless"
          label="Expired worthless"
          hint="Closes at 0 on the expiry date."
        />
      )}
      <ChargesField control={control} name="typedCharges" charges={preview} hint="The total for the whole trade." />
      {stopLossFlag && <FlagBanner flag={stopLossFlag} />}
    </FormScreen>
  );
}
