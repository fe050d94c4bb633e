import type { ReactNode } from 'react';
import type { Flag } from '@niyam/core/discipline/flags';
import type { TradeFormInput } from '@niyam/core/trades/form/tradeFormSchema';
import type { Position } from '@niyam/core/trades/positions';
import type { Trade } from '@niyam/core/trades/schema';
import type { TradeFormSectionProps } from './tradeForm';

import { useAtomValue } from 'jotai';
import { createContext, use } from 'react';
import { useWatch } from 'react-hook-form';

import { createLegContext } from '@niyam/core/trades/applyTradeEdit';
import { getStopLossHint } from '@niyam/core/trades/form/tradeHints';
import { previewPosition, previewTrade } from '@niyam/core/trades/form/tradePreview';
import { parseTradeTime } from '@niyam/core/trades/form/tradeTime';

import { disciplineRulesAtom } from '../../state/collections';
import { positionIndexAtom } from '../../state/positions';
import { tradeEditContextAtom } from '../../state/tradeEditing';
import { FieldRow } from '../../ui/form/FieldRow';
import { TextField } from '../../ui/form/TextField';
import { FlagBanner } from '../../ui/trades/FlagBanner';
import { ChargesField } from './ChargesField';
import { OutcomeRow } from './OutcomeRow';

interface Preview {
  input: TradeFormInput;
  trade: Trade;
  position: Position;
  flags: Flag[];
}

const PreviewContext = createContext<Preview | null>(null);

interface TradePreviewProviderProps extends TradeFormSectionProps {
  editedTrade: Trade | undefined;
  legOf: Trade | undefined;
  otherLegs: readonly Trade[];
  children: ReactNode;
}

/** Computes what saving would give. A keystroke renders only the components that read this context. */
export function TradePreviewProvider({
  form,
  editedTrade,
  legOf,
  otherLegs,
  children,
}: TradePreviewProviderProps): ReactNode {
  const input = useWatch({ control: form.control }) as TradeFormInput;
  const trade = previewTrade(input, editedTrade, createLegContext(useAtomValue(tradeEditContextAtom), legOf));
  const outcome = previewPosition(trade, otherLegs, useAtomValue(positionIndexAtom), useAtomValue(disciplineRulesAtom));
  return <PreviewContext value={{ input, trade, ...outcome }}>{children}</PreviewContext>;
}

function usePreview(): Preview {
  return use(PreviewContext)!;
}

export function FlagNotices({ cause }: { cause: 'entry' | 'exit' }): ReactNode {
  const { input, flags } = usePreview();
  if (parseTradeTime(input.entryTime) === null) return null;
  return flags
    .filter((flag) => (flag.type === 'stoploss') === (cause === 'exit'))
    .map((flag) => <FlagBanner key={flag.type} flag={flag} />);
}

export function RiskFields({ form: { control } }: TradeFormSectionProps): ReactNode {
  const { input, trade } = usePreview();
  return (
    <FieldRow>
      <TextField
        control={control}
        name="stopLoss"
        label="Stop-loss"
        inputMode="decimal"
        hint={getStopLossHint(input.side, input.entryPrice, input.stopLoss)}
      />
      <ChargesField control={control} name="typedCharges" charges={trade} />
    </FieldRow>
  );
}

export function PreviewOutcome(): ReactNode {
  return <OutcomeRow position={usePreview().position} />;
}
