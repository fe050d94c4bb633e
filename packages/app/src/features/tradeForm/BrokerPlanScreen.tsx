import type { ReactNode } from 'react';
import type { Settings } from '@niyam/core/settings/schema';

import { useAtomValue } from 'jotai';
import { useWatch } from 'react-hook-form';

import { formatAmount } from '@niyam/core/currency/format';
import { formatBrokerageRule, getTariff } from '@niyam/core/marketData/brokers';
import { MARKET_DATA_DATE } from '@niyam/core/marketData/datedTable';
import { updateSettings } from '@niyam/core/settings/actions';
import { brokerFormSchema, createBrokerInput } from '@niyam/core/settings/brokerForm';
import { formatDate } from '@niyam/core/time/format';

import { settingsAtom } from '../../state/collections';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FigureRow } from '../../ui/Figure';
import { BrokerFields } from '../../ui/form/BrokerFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';

export function BrokerPlanScreen(): ReactNode {
  const store = useRecordStore();
  const { brokerPlan } = useAtomValue(settingsAtom);
  const form = useSaveForm({ schema: brokerFormSchema, defaultValues: createBrokerInput(brokerPlan) });
  const chosenPlan = brokerFormSchema.safeParse(useWatch({ control: form.control })).data?.brokerPlan;
  const tariff = chosenPlan && getTariff(chosenPlan);

  function savePlan(changes: Partial<Settings>): Promise<void> {
    return store.runTransaction((transaction) => updateSettings(transaction, changes));
  }

  return (
    <FormScreen
      form={form}
      title="Broker and charges"
      footer={<Button label="Save" isLoading={form.isSaving} onPress={() => form.submitForm(savePlan)} />}
    >
      <BrokerFields control={form.control} />
      {tariff && (
        <Card>
          <SectionHeader title="Brokerage per order" />
          <FigureRow label="Options" value={formatBrokerageRule(tariff.options)} />
          <FigureRow label="Futures" value={formatBrokerageRule(tariff.futures)} />
          <FigureRow label="Intraday" value={formatBrokerageRule(tariff.intraday)} />
          <FigureRow label="Delivery" value={formatBrokerageRule(tariff.delivery)} />
          <FigureRow label="DP charge on a delivery sale" value={formatAmount(tariff.dpCharge)} />
        </Card>
      )}
      <Text variant="caption">
        {`Estimates add STT, exchange charges, the SEBI fee, stamp duty and GST at each trade’s own date, from tables dated ${formatDate(MARKET_DATA_DATE)}. Charges that you type always win, and saved trades don’t change.`}
      </Text>
    </FormScreen>
  );
}
