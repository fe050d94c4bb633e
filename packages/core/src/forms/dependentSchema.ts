import { z } from 'zod';

/** A form schema whose field rules depend on other fields: `selectSchema` chooses them for each input. */
export function createDependentSchema<Input, Output>(
  selectSchema: (input: Input) => z.ZodType<Output>,
): z.ZodType<Output, Input> {
  return z.custom<Input>().transform((input, context) => {
    const result = selectSchema(input).safeParse(input);
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) context.addIssue({ code: 'custom', path, message });
    return z.NEVER;
  });
}

/** A field that the form hides for the current input. Whatever it holds parses to null. */
export const unusedField = z.unknown().transform(() => null);
