import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../../state/feedback';
import { useServices } from '../../state/store';

interface SaveFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: Input;
}

export interface SaveState {
  isSaving: boolean;
  isSaved: boolean;
  /** Why the last save failed, in the user's words. */
  saveError: string | null;
}

export interface SaveForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output>, SaveState {
  /**
   * Validates the fields and passes their parsed values to `save`. A call while saving is ignored. If `save` rejects,
   * the fields are kept. If it resolves to `'keepOpen'`, the form does not become saved and stays on screen.
   */
  submitForm: (save: (values: Output) => Promise<unknown>) => void;
}

const IDLE_STATE: SaveState = { isSaving: false, isSaved: false, saveError: null };

export function useSaveForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
}: SaveFormOptions<Input, Output>): SaveForm<Input, Output> {
  const { haptics } = useServices();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });
  const [saveState, setSaveState] = useState(IDLE_STATE);
  // State is too late for this guard: two taps can arrive before the next render.
  const isLockedRef = useRef(false);

  async function saveValues(save: () => Promise<unknown>): Promise<void> {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setSaveState({ ...IDLE_STATE, isSaving: true });
    try {
      const isSaved = (await save()) !== 'keepOpen';
      isLockedRef.current = isSaved;
      haptics.playImpact();
      setSaveState({ ...IDLE_STATE, isSaved });
    } catch (error) {
      isLockedRef.current = false;
      setSaveState({ ...IDLE_STATE, saveError: getErrorMessage(error) });
    }
  }

  function submitForm(save: (values: Output) => Promise<unknown>): void {
    void form.handleSubmit((values) => saveValues(() => save(values)))();
  }

  return { ...form, ...saveState, submitForm };
}
