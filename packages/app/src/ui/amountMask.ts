import { createContext, use } from 'react';

import { maskAmounts } from '@niyam/core/currency/format';

export const AmountsHiddenContext = createContext(false);

export function useAmountsHidden(): boolean {
  return use(AmountsHiddenContext);
}

/** Masks every ₹ amount in a string while amounts are hidden. `Text`, `Touchable` and `Button` already apply it. */
export function useAmountMask(): (text: string) => string {
  return useAmountsHidden() ? maskAmounts : String;
}
