import type { UseFormReturn } from 'react-hook-form';
import type { TradeFormInput, TradeFormValues } from '@niyam/core/trades/form/tradeFormSchema';

export type TradeForm = UseFormReturn<TradeFormInput, unknown, TradeFormValues>;

export interface TradeFormSectionProps {
  form: TradeForm;
}

type FieldName = keyof TradeFormInput;

/** `shouldTouch` marks `values` as the user's own, which `suggestFields` keeps. */
export function setFields(form: TradeForm, values: Partial<TradeFormInput>, { shouldTouch = false } = {}): void {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name as FieldName, value, { shouldDirty: true, shouldTouch });
  }
  // Fields depend on each other, so once errors are on screen, all of them are checked again.
  if (form.formState.isSubmitted) void form.trigger();
}

/** The value that the user typed or chose, and undefined for a default or a suggestion. */
export function getChosenValue<Name extends FieldName>(form: TradeForm, name: Name): TradeFormInput[Name] | undefined {
  return form.getFieldState(name).isTouched ? form.getValues()[name] : undefined;
}

/** Like `setFields`, but it keeps what the user has typed. */
export function suggestFields(form: TradeForm, values: Partial<TradeFormInput>): void {
  const suggestedEntries = Object.entries(values).filter(([name]) => !getChosenValue(form, name as FieldName));
  setFields(form, Object.fromEntries(suggestedEntries));
}
