import type { UseFormReturn } from 'react-hook-form';
import type { TradeFormInput, TradeFormValues } from '@niyam/core/trades/form/tradeFormSchema';

export type TradeForm = UseFormReturn<TradeFormInput, unknown, TradeFormValues>;

export interface TradeFormSectionProps {
  form: TradeForm;
}

type FieldName = keyof TradeFormInput;

export function setFields(form: TradeForm, values: Partial<TradeFormInput>): void {
  for (const [name, value] of Object.entries(values)) form.setValue(name as FieldName, value, { shouldDirty: true });
  // Fields depend on each other, so once errors are on screen, all of them are checked again.
  if (form.formState.isSubmitted) void form.trigger();
}

/** Like `setFields`, but it keeps what the user has typed. */
export function suggestFields(form: TradeForm, values: Partial<TradeFormInput>): void {
  const untouchedEntries = Object.entries(values).filter(([name]) => !form.getFieldState(name as FieldName).isTouched);
  setFields(form, Object.fromEntries(untouchedEntries));
}
