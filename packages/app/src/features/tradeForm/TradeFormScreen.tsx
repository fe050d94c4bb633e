import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { JournalReader } from '@niyam/core/storage/snapshot';
import type { TradeFormInput, TradeFormValues } from '@niyam/core/trades/form/tradeFormSchema';
import type { Trade } from '@niyam/core/trades/schema';

import Info from 'lucide-react-native/icons/info';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';

import { formatPnl } from '@niyam/core/currency/format';
import { getSettings } from '@niyam/core/settings/actions';
import { getIstDate, getIstTimeMs } from '@niyam/core/time/ist';
import { saveTradeForm } from '@niyam/core/trades/actions';
import { formatContract } from '@niyam/core/trades/contract';
import { createEditInput, createLegInput, createNewTradeInput } from '@niyam/core/trades/form/tradeFormInput';
import { createTradeFormSchema, hasSimpleFills } from '@niyam/core/trades/form/tradeFormSchema';
import { suggestExitTime } from '@niyam/core/trades/form/tradeFormSuggestions';
import { findLastLoggedTrade } from '@niyam/core/trades/recentValues';

import { useToast } from '../../state/feedback';
import { useRecordStore, useServices } from '../../state/store';
import { useTradeTransaction } from '../../state/tradeEditing';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Row } from '../../ui/layout';
import { ContractFields } from './ContractFields';
import { EntryFields } from './EntryFields';
import { ExitFields } from './ExitFields';
import { TagsField } from './TagsField';
import { setFields } from './tradeForm';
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
  linkedLegs: readonly Trade[],
  journal: JournalReader,
  nowMs: number,
): TradeFormInput {
  const { stockLotSizes } = getSettings(journal);
  if (editedTrade) return createEditInput(editedTrade, stockLotSizes);
  if (legOf) return createLegInput(legOf, linkedLegs, stockLotSizes, nowMs);
  const template = similarTo ?? findLastLoggedTrade(journal.getRecords('trades'));
  if (!date || date === getIstDate(nowMs)) return createNewTradeInput(nowMs, stockLotSizes, template);
  // Another day has no default time: trades that shared one would flag each other as revenge trades.
  return { ...createNewTradeInput(getIstTimeMs(date, 0), stockLotSizes, template), entryTime: '' };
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
    defaultValues: createInitialInput(params, linkedLegs, store, clock.getTime()),
  }));
  const form = useSaveForm(formOptions);
  const isNewTrade = !editedTrade;
  const otherLegs = legOf ? [...linkedLegs, legOf] : linkedLegs;

  function prefillExitTime(): void {
    const input = form.getValues();
    if (input.exitPrice === '' || input.exitTime !== '') return;
    setFields(form, suggestExitTime(input, clock.getTime(), isNewTrade, legOf?.exitAt));
  }

  async function saveTrade(values: TradeFormValues): Promise<Trade> {
    const trade = await runTradeTransaction((transaction, context) =>
      saveTradeForm(transaction, params, values, context),
    );
    showToast({
      message:
        trade.pnl === null
          ? `Saved ${formatContract(trade)}`
          : `Saved ${formatContract(trade)}: ${formatPnl(trade.pnl)}`,
    });
    return trade;
  }

  function saveAndAdd(nextKind: 'trade' | 'leg'): void {
    form.submitForm(async (values) => {
      const trade = await saveTrade(values);
      onAddAnother(nextKind === 'leg' ? { legOf: trade } : { similarTo: trade, date: getIstDate(trade.entryAt) });
      return 'keepOpen';
    });
  }

  const footer = (
    <>
      <PreviewOutcome />
      <Row wrap>
        {isNewTrade && (
          <Button
            label={legOf ? 'Add another leg' : 'Save and add'}
            variant="secondary"
            fill
            disabled={form.isSaving}
            onPress={() => saveAndAdd(legOf ? 'leg' : 'trade')}
          />
        )}
        <Button label="Save trade" fill isLoading={form.isSaving} onPress={() => form.submitForm(saveTrade)} />
      </Row>
    </>
  );

  return (
    <TradePreviewProvider form={form} editedTrade={editedTrade} legOf={legOf} otherLegs={otherLegs}>
      <FormScreen
        form={form}
        title={getTitle(params)}
        actions={
          isNewTrade && !legOf && <Chip label="Add a leg" icon={Link} isBorderless onPress={() => saveAndAdd('leg')} />
        }
        footer={footer}
      >
        {legOf && (
          <Banner
            icon={Link}
            color="chartTertiary"
            message={`Counts as one trade with ${otherLegs.map(formatContract).join(', ')}.`}
          />
        )}
        {!editedTrade?.broker && <ContractFields form={form} isNewTrade={isNewTrade} />}
        {editedTrade && !hasSimpleFills(editedTrade) ? (
          <Banner
            icon={Info}
            color="long"
            message={`To change a price, quantity or time of ${formatContract(editedTrade)}, go back and tap that fill.`}
          />
        ) : (
          <>
            <EntryFields form={form} isNewTrade={isNewTrade} onTimeBlur={prefillExitTime} />
            <FlagNotices cause="entry" />
            <ExitFields form={form} onPriceTyped={prefillExitTime} />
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
