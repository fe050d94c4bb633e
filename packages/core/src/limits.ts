/** Input limits. Input past a limit is refused with a message that names the limit. */
export const MAX_NAME_LENGTH = 60;
export const MAX_TAG_COUNT = 20;
export const MAX_NOTES_LENGTH = 2_000;
export const MAX_QUANTITY = 1_00_00_000;
/** ₹1,000 crore. Applies to every amount and to quantity × price. */
export const MAX_AMOUNT_PAISE = 1_000 * 1_00_00_000 * 100;
export const MAX_FILL_COUNT = 2_000;
