import type { ReactNode } from 'react';
import type { FormLayoutProps } from './FormLayout';
import type { SaveState } from './useSaveForm';

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useConfirmation } from '../../state/feedback';
import { FormLayout } from './FormLayout';

const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface FormScreenProps extends Omit<FormLayoutProps, 'saveError' | 'kind'> {
  form: SaveState & { formState: { isDirty: boolean } };
  /** Closes the screen without a question, as after deleting the record that it edits. */
  shouldClose?: boolean;
}

/** A modal form. It closes once saved, and asks before unsaved changes are discarded. */
export function FormScreen({ form, shouldClose = false, ...layoutProps }: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isFinished = form.isSaved || shouldClose;

  usePreventRemove(form.formState.isDirty && !isFinished, ({ data }) => {
    if (form.isSaving) return;
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return <FormLayout kind="modal" saveError={form.saveError} {...layoutProps} />;
}
