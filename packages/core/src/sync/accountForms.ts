import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const emailField = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .max(MAX_EMAIL_LENGTH, `The limit is ${MAX_EMAIL_LENGTH} characters`)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an email like name@example.com' }));

export const passwordResetFormSchema = z.object({ email: emailField });

export const signInFormSchema = z.object({ email: emailField, password: z.string().min(1, 'Enter your password') });

export const createAccountFormSchema = z.object({
  email: emailField,
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(MAX_PASSWORD_LENGTH, `The limit is ${MAX_PASSWORD_LENGTH} characters`),
});
