import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';

import { signInFormSchema } from '@niyam/core/sync/accountForms';

import { Button, TextButton } from '../../ui/Button';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { Text } from '../../ui/Text';
import { EmailField, PasswordField } from './credentialFields';
import { useSyncController } from './syncState';

export function SignInScreen(): ReactNode {
  const navigation = useNavigation();
  const { signIn } = useSyncController();
  const form = useSaveForm({ schema: signInFormSchema, defaultValues: { email: '', password: '' } });
  const submitCredentials = (): void => form.submitForm(signIn);

  return (
    <FormScreen
      title="Sign in"
      form={form}
      footer={
        <Button
          label={form.isSaving ? 'Signing in' : 'Sign in'}
          isLoading={form.isSaving}
          onPress={submitCredentials}
        />
      }
    >
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        onSubmit={submitCredentials}
      />
      <TextButton
        label="Forgot your password?"
        onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
      />
      <Text variant="caption">The journal on this phone is merged with your cloud copy.</Text>
    </FormScreen>
  );
}
