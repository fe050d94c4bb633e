/** Schemas that parse a form field's text into a stored value. Their messages appear beside the field. */
import { z } from 'zod';

import { formatInteger } from '../currency/format';
import { parseAmount } from '../currency/paise';
import { MAX_AMOUNT_PAISE, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { parseTimeOfDay } from '../time/timeOfDay';

type TextField<Value> = z.ZodType<Value, string>;

/** Paise, zero included. */
export const amountField = z
  .string()
  .trim()
  .min(1, 'Enter an amount')
  .transform(parseAmount)
  .pipe(
    z.number('Use a positive number with up to 2 decimals').max(MAX_AMOUNT_PAISE, 'The limit is 1,000 crore rupees'),
  );

export const positiveAmountField = amountField.refine((paise) => paise > 0, 'Must be more than 0');

/** A percentage from 0 to 100 with at most two decimals. */
export const percentField = z
  .string()
  .transform((text) => parseAmount(text.replace('%', '')))
  .pipe(z.number('Enter 0 to 100, with up to 2 decimals').max(100_00, 'Enter 0 to 100'))
  .transform((basisPoints) => basisPoints / 100);

/** The minute of the day. */
export const timeOfDayField = z.string().transform(parseTimeOfDay).pipe(z.number('Enter a time like 9:30 am'));

export const notesField = z
  .string()
  .trim()
  .max(MAX_NOTES_LENGTH, `The limit is ${formatInteger(MAX_NOTES_LENGTH)} characters`);

export function createNameField(requiredMessage: string): TextField<string> {
  return z.string().trim().min(1, requiredMessage).max(MAX_NAME_LENGTH, `The limit is ${MAX_NAME_LENGTH} characters`);
}

export function createIntegerField(min: number, max: number): TextField<number> {
  const message = `Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}`;
  return z
    .string()
    .trim()
    .regex(/^\d+((,\d{2,3})*,\d{3})?$/, message)
    .transform((text) => Number(text.replaceAll(',', '')))
    .pipe(z.number(message).min(min, message).max(max, message));
}

/** Blank text parses to null. */
export function createOptionalField<Value>(field: TextField<Value>): TextField<Value | null> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(field.nullable());
}
