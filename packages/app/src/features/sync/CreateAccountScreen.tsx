import type { ReactNode } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { createAccountFormSchema, MIN_PASSWORD_LENGTH } from '@niyam/core/sync/accountForms';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { EmailField, PasswordField } from './credentialFields';
import { useSyncController } from './syncState';

export function CreateAccountScreen(): ReactNode {
  const { createAccount } = useSyncController();
  const form = useSaveForm({ schema: createAccountFormSchema, defaultValues: { email: '', password: '' } });
  const submitCredentials = (): void => form.submitForm(createAccount);

  return (
    <FormScreen
      title="New account"
      form={form}
      footer={<Button label="Create account" isLoading={form.isSaving} onPress={submitCredentials} />}
    >
      <EmailField control={form.control} name="email" hint="Used only to sign in and to reset your password." />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
        onSubmit={submitCredentials}
      />
      <Banner
        icon={ShieldCheck}
        color="long"
        message="Your whole journal is copied to your account over an encrypted connection. No other user can see it."
      />
    </FormScreen>
  );
}
