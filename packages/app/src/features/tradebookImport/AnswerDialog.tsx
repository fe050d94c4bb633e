import type { ReactNode } from 'react';
import type { Answer, Question } from '@niyam/core/tradebook/planning/questions';
import type { DialogProps } from '../../ui/dialog/Dialog';

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { formatAmountInput, formatInteger } from '@niyam/core/currency/format';
import {
  createAnswerFormSchema,
  getLatestOpeningDate,
  suggestOpeningDate,
} from '@niyam/core/tradebook/planning/questions';
import { formatContract, isOption } from '@niyam/core/trades/contract';

import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/dialog/Dialog';
import { DateField } from '../../ui/form/DateField';
import { TextField } from '../../ui/form/TextField';
import { Text } from '../../ui/Text';

export interface PriceRequest {
  question: Question;
  type: 'settled' | 'openedEarlier';
  previousAnswer: Answer | undefined;
}

interface AnswerFormProps extends PriceRequest {
  onAnswer: (answer: Answer) => void;
}

function getPrompt({ contract, netQty }: Question, type: PriceRequest['type']): string {
  const position = `${formatInteger(Math.abs(netQty))} ${formatContract(contract)}`;
  if (type === 'openedEarlier') return `When, and at what price, did you ${netQty > 0 ? 'sell' : 'buy'} ${position}?`;
  const hint = isOption(contract.instrumentType) ? ' For an option, that is how far it ended in the money.' : '';
  return `At what price did your ${position} settle?${hint}`;
}

function AnswerForm({ question, type, previousAnswer, onAnswer }: AnswerFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createAnswerFormSchema(question)),
    defaultValues: {
      pricePaise: previousAnswer?.type === type ? formatAmountInput(previousAnswer.pricePaise) : '',
      date: previousAnswer?.type === 'openedEarlier' ? previousAnswer.date : suggestOpeningDate(question),
    },
  });
  const submitAnswer = (): void => void handleSubmit((values) => onAnswer({ type, ...values }))();

  return (
    <>
      <Text>{getPrompt(question, type)}</Text>
      <TextField
        control={control}
        name="pricePaise"
        label={type === 'settled' ? 'Settlement price' : 'Average price'}
        inputMode="decimal"
        autoFocus
        onSubmit={submitAnswer}
      />
      {type === 'openedEarlier' && (
        <DateField control={control} name="date" label="Opened on" maxDate={getLatestOpeningDate(question)} />
      )}
      <Button label="Save answer" onPress={submitAnswer} />
    </>
  );
}

export function AnswerDialog({
  isOpen,
  onClose,
  ...formProps
}: AnswerFormProps & Pick<DialogProps, 'isOpen' | 'onClose'>): ReactNode {
  return (
    <Dialog
      title={formProps.type === 'settled' ? 'Settled at expiry' : 'Opened before this file'}
      isOpen={isOpen}
      onClose={onClose}
    >
      <AnswerForm {...formProps} />
    </Dialog>
  );
}
