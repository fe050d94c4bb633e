import type { ReactNode } from 'react';
import type { DialogProps } from './Dialog';

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { useSaveForm } from '../form/useSaveForm';
import { Text } from '../Text';
import { Dialog } from './Dialog';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

const confirmationSchema = z.object({
  word: z.string().refine((text) => text.trim().toUpperCase() === CONFIRMATION_WORD, 'That doesn’t match'),
});

interface ConfirmationFormProps {
  message: string;
  confirmLabel: string;
  /** If it rejects, the dialog stays open and shows the error. */
  onConfirm: () => Promise<unknown>;
}

function ConfirmationForm({ message, confirmLabel, onConfirm }: ConfirmationFormProps): ReactNode {
  const { control, ...form } = useSaveForm({ schema: confirmationSchema, defaultValues: { word: '' } });
  const isConfirmed = confirmationSchema.safeParse(useWatch({ control })).success;
  const submitConfirmation = (): void => form.submitForm(() => onConfirm());
  return (
    <>
      <Text>{message}</Text>
      <TextField
        control={control}
        name="word"
        label={FIELD_LABEL}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmit={submitConfirmation}
      />
      {form.saveError && <Banner message={form.saveError} color="loss" />}
      <Button
        label={confirmLabel}
        variant="destructive"
        disabled={!isConfirmed}
        isLoading={form.isSaving}
        onPress={submitConfirmation}
      />
    </>
  );
}

type TypedConfirmationDialogProps = ConfirmationFormProps & Pick<DialogProps, 'title' | 'isOpen' | 'onClose'>;

/** Guards an action that cannot be undone. */
export function TypedConfirmationDialog({
  title,
  isOpen,
  onClose,
  ...formProps
}: TypedConfirmationDialogProps): ReactNode {
  return (
    <Dialog title={title} isOpen={isOpen} onClose={onClose}>
      <ConfirmationForm {...formProps} />
    </Dialog>
  );
}
