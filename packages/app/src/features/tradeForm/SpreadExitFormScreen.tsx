import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SpreadExitInput, SpreadExitKind, SpreadExitValues } from '@niyam/core/trades/form/spreadExitForm';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';

import { useAtomValue } from 'jotai';
import { Fragment } from 'react';
import { useWatch } from 'react-hook-form';

import { formatInteger, formatPrice } from '@niyam/core/currency/format';
import { saveFill } from '@niyam/core/trades/actions';
import { formatContract, SIDE_LABELS } from '@niyam/core/trades/contract';
import { calculateOpenQuantity } from '@niyam/core/trades/fills';
import {
  canExpireWorthless,
  createSpreadExitInput,
  createSpreadExitSchema,
} from '@niyam/core/trades/form/spreadExitForm';
import { previewSpreadExit, previewStopLossFlags } from '@niyam/core/trades/form/tradePreview';

import { useToday } from '../../state/clock';
import { disciplineRulesAtom } from '../../state/collections';
import { tradeEditContextAtom, useTradeTransaction } from '../../state/tradeEditing';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { SwitchField } from '../../ui/form/SwitchField';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Text } from '../../ui/Text';
import { FlagBanner } from '../../ui/trades/FlagBanner';
import { OutcomeRow } from './OutcomeRow';
import { TradeTimeField } from './TradeTimeField';

const TEXTS: Record<SpreadExitKind, { title: string; instruction: string }> = {
  close: { title: 'Close spread', instruction: 'Enter the exit price of each leg that you closed.' },
  settle: {
    title: 'Settle at expiry',
    instruction: 'Enter each leg’s own value at expiry, not the underlying’s price.',
  },
};

type SpreadExitParams = {
  position: Position;
  /** The open legs of `position` that the form offers to close. */
  legs: readonly Trade[];
  kind: SpreadExitKind;
};

function describeLeg(leg: Trade): string {
  const openQty = formatInteger(calculateOpenQuantity(leg.fills));
  return `${formatContract(leg)} · ${SIDE_LABELS[leg.side]} ${openQty} at ${formatPrice(leg.entryPrice)}`;
}

/** Closes several legs of a spread in one write. */
export function SpreadExitFormScreen({ route }: StaticScreenProps<SpreadExitParams>): ReactNode {
  const { position, legs, kind } = route.params;
  const today = useToday();
  const editContext = useAtomValue(tradeEditContextAtom);
  const rules = useAtomValue(disciplineRulesAtom);
  const runTradeTransaction = useTradeTransaction();
  const schema = createSpreadExitSchema(legs, kind, today);
  const { control, ...form } = useSaveForm({ schema, defaultValues: createSpreadExitInput(legs, editContext.nowMs) });
  const input = useWatch({ control }) as SpreadExitInput;
  const values = schema.safeParse(input).data;
  const preview = previewSpreadExit(position, values?.exits ?? [], editContext);
  const flagsByLegId = new Map(previewStopLossFlags(preview, rules).map((flag) => [flag.trade.id, flag]));

  function saveValues({ exits }: SpreadExitValues): Promise<Trade[]> {
    return runTradeTransaction((transaction, context) =>
      exits.map(({ tradeId, fill }) => saveFill(transaction, tradeId, { fill }, context)),
    );
  }

  return (
    <FormScreen
      form={form}
      title={TEXTS[kind].title}
      footer={
        <>
          <OutcomeRow position={preview} />
          <Button
            label="Save"
            disabled={values?.exits.length === 0}
            isLoading={form.isSaving}
            onPress={() => form.submitForm(saveValues)}
          />
        </>
      }
    >
      <Text>{TEXTS[kind].instruction}</Text>
      {legs.map((leg, index) => {
        const flag = flagsByLegId.get(leg.id);
        return (
          <Fragment key={leg.id}>
            <TextField
              control={control}
              name={`prices.${index}`}
              label={`Price of ${formatContract(leg)}`}
              visibleLabel={describeLeg(leg)}
              placeholder={
                input.expiresBlankLegs && canExpireWorthless(leg, today) ? 'Expired worthless' : 'Stays open'
              }
              inputMode="decimal"
              autoFocus={index === 0}
            />
            {flag && <FlagBanner flag={flag} />}
          </Fragment>
        );
      })}
      {kind === 'close' && (
        <TradeTimeField
          control={control}
          name="time"
          subject="Exit"
          date={input.date}
          onChangeDate={(date) => form.setValue('date', date, { shouldDirty: true })}
        />
      )}
      {legs.some((leg) => canExpireWorthless(leg, today)) && (
        <SwitchField
          control={control}
          name="expiresBlankLegs"
          label="The rest expired worthless"
          hint="Options without a price close at 0 on the expiry date."
        />
      )}
    </FormScreen>
  );
}
