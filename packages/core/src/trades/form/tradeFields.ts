import { z } from 'zod';

import { convertToRupees } from '../../currency/paise';
import {
  amountField,
  createIntegerField,
  createNameField,
  createOptionalField,
  positiveAmountField,
} from '../../forms/fields';
import { MAX_QUANTITY } from '../../limits';

/** Paise, above 0. */
export function createPriceField(requiredMessage: string): z.ZodType<number, string> {
  return z.string().trim().min(1, requiredMessage).pipe(positiveAmountField);
}

export const strikeField = createPriceField('Enter the strike').transform(convertToRupees);
export const quantityField = createIntegerField(1, MAX_QUANTITY);
export const chargesField = createOptionalField(amountField);
export const stopLossField = createOptionalField(positiveAmountField.transform(convertToRupees));
export const tagField = createNameField('Enter a tag');

/** Upper case with single spaces. An index's spoken name at the start, such as "Bank Nifty", becomes its symbol. */
export function normalizeUnderlying(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .toUpperCase()
    .replace(/^(BANK NIFTY|NIFTY BANK)\b/, 'BANKNIFTY')
    .replace(/^FIN NIFTY\b/, 'FINNIFTY')
    .replace(/^NIFTY ?50\b/, 'NIFTY');
}
