import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { JournalReader } from '@niyam/core/storage/snapshot';
import type { TradeFormInput, TradeFormValues } from '@niyam/core/trades/form/tradeFormSchema';
import type { Trade } from '@niyam/core/trades/schema';

import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { formatPnl } from '@niyam/core/currency/format';
import { MARKET_OPEN_MINUTE } from '@niyam/core/marketData/tradingCalendar';
import { getSettings } from '@niyam/core/settings/actions';
import { getIstDate, getIstTimeMs } from '@niyam/core/time/ist';
import { saveTradeForm } from '@niyam/core/trades/actions';
import { formatContract } from '@niyam/core/trades/contract';
import { createEditInput, createLegInput, createNewTradeInput } from '@niyam/core/trades/form/tradeFormInput';
import { createTradeFormSchema, hasSimpleFills } from '@niyam/core/trades/form/tradeFormSchema';
import { findLastLoggedTrade } from '@niyam/core/trades/recentValues';

import { useToast } from '../../state/feedback';
import { useRecordStore, useServices } from '../../state/store';
import { useTradeTransaction } from '../../state/tradeEditing';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Row } from '../../ui/layout';
import { ContractFields } from './ContractFields';
import { EntryFields } from './EntryFields';
import { ExitFields } from './ExitFields';
import { TagsField } from './TagsField';
import { FlagNotices, PreviewOutcome, RiskFields, TradePreviewProvider } from './TradePreview';
import { useOtherLegs } from './useOtherLegs';

type TradeFormParams = {
  editedTrade?: Trade;
  /** The new trade starts from this contract, side and size, instead of the last logged trade's. */
  similarTo?: Trade;
  /** The new trade joins this trade's spread. */
  legOf?: Trade;
  /** The new trade's date, instead of today. */
  date?: string;
};

function createInitialInput(
  { editedTrade, similarTo, legOf, date }: TradeFormParams,
  journal: JournalReader,
  nowMs: number,
): TradeFormInput {
  const { stockLotSizes } = getSettings(journal);
  if (editedTrade) return createEditInput(editedTrade, stockLotSizes);
  if (legOf) return createLegInput(legOf, stockLotSizes);
  const entryAt = date && date !== getIstDate(nowMs) ? getIstTimeMs(date, MARKET_OPEN_MINUTE) : nowMs;
  return createNewTradeInput(entryAt, stockLotSizes, similarTo ?? findLastLoggedTrade(journal.getRecords('trades')));
}

function getTitle({ editedTrade, legOf }: TradeFormParams): string {
  if (editedTrade) return 'Edit trade';
  return legOf ? 'Add a leg' : 'New trade';
}

function TradeFormContent({
  params,
  onAddAnother,
}: {
  params: TradeFormParams;
  onAddAnother: (params: TradeFormParams) => void;
}): ReactNode {
  const { editedTrade, legOf } = params;
  const store = useRecordStore();
  const { clock } = useServices();
  const runTradeTransaction = useTradeTransaction();
  const showToast = useToast();
  const linkedLegs = useOtherLegs(legOf ?? editedTrade);
  const [formOptions] = useState(() => ({
    schema: createTradeFormSchema(editedTrade),
    defaultValues: createInitialInput(params, store, clock.getTime()),
  }));
  const form = useSaveForm(formOptions);
  const sectionProps = { form, isNewTrade: !editedTrade };

  async function saveTrade(values: TradeFormValues): Promise<Trade> {
    const trade = await runTradeTransaction((transaction, context) =>
      saveTradeForm(transaction, params, values, context),
    );
    showToast({
      message:
        trade.pnl === null
          ? `Saved ${formatContract(trade)}`
          : `Saved ${formatContract(trade)} at ${formatPnl(trade.pnl)}`,
    });
    return trade;
  }

  async function saveAndAdd(values: TradeFormValues): Promise<'keepOpen'> {
    const trade = await saveTrade(values);
    onAddAnother(legOf ? { legOf: trade } : { similarTo: trade, date: getIstDate(trade.entryAt) });
    return 'keepOpen';
  }

  const footer = (
    <>
      <PreviewOutcome />
      <Row wrap>
        {!editedTrade && (
          <Button
            label="Save and add"
            variant="secondary"
            fill
            disabled={form.isSaving}
            onPress={() => form.submitForm(saveAndAdd)}
          />
        )}
        <Button label="Save trade" fill isLoading={form.isSaving} onPress={() => form.submitForm(saveTrade)} />
      </Row>
    </>
  );

  return (
    <TradePreviewProvider form={form} editedTrade={editedTrade} otherLegs={legOf ? [legOf, ...linkedLegs] : linkedLegs}>
      <FormScreen form={form} title={getTitle(params)} footer={footer}>
        {!editedTrade?.broker && <ContractFields {...sectionProps} />}
        {editedTrade && !hasSimpleFills(editedTrade) ? (
          <Banner
            icon={Info}
            color="long"
            message={`To change a price, quantity or time of ${formatContract(editedTrade)}, go back and tap that fill.`}
          />
        ) : (
          <>
            <EntryFields {...sectionProps} />
            <FlagNotices cause="entry" />
            <ExitFields {...sectionProps} />
          </>
        )}
        <RiskFields form={form} />
        <FlagNotices cause="exit" />
        <TagsField form={form} />
        <TextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="Why did you take it? How did it feel?"
          multiline
        />
      </FormScreen>
    </TradePreviewProvider>
  );
}

export function TradeFormScreen({ route }: StaticScreenProps<TradeFormParams | undefined>): ReactNode {
  const [params, setParams] = useState(route.params ?? {});
  // The key gives "Save and add" a new form, scrolled to the top.
  return <TradeFormContent key={(params.legOf ?? params.similarTo)?.id} params={params} onAddAnother={setParams} />;
}
