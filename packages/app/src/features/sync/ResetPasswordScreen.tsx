import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { passwordResetFormSchema } from '@niyam/core/sync/accountForms';

import { useToast } from '../../state/feedback';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { EmailField } from './credentialFields';
import { useSyncController } from './syncState';

export function ResetPasswordScreen({ route }: StaticScreenProps<{ email: string }>): ReactNode {
  const { sendPasswordReset } = useSyncController();
  const showToast = useToast();
  const form = useSaveForm({ schema: passwordResetFormSchema, defaultValues: { email: route.params.email } });

  function submitEmail(): void {
    form.submitForm(async ({ email }) => {
      await sendPasswordReset(email);
      showToast({ message: 'Check your email for the link' });
    });
  }

  return (
    <FormScreen
      title="Reset password"
      form={form}
      footer={<Button label="Send reset link" isLoading={form.isSaving} onPress={submitEmail} />}
    >
      <EmailField
        control={form.control}
        name="email"
        hint="If this email has an account, it gets a link to choose a new password. You then sign in again on each device."
        onSubmit={submitEmail}
      />
    </FormScreen>
  );
}
