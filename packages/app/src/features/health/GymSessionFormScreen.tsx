import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { GymSessionValues } from '@niyam/core/health/forms';

import { atom, useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { useWatch } from 'react-hook-form';

import { saveGymSession } from '@niyam/core/health/actions';
import { convertToGymSessionFields, createGymSessionFields, gymSessionFormSchema } from '@niyam/core/health/forms';

import { useToday } from '../../state/clock';
import { useRecordStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { Chip, ChipRow } from '../../ui/Chip';
import { DateField } from '../../ui/form/DateField';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextField } from '../../ui/form/TextField';
import { useSaveForm } from '../../ui/form/useSaveForm';
import { IconButton } from '../../ui/IconButton';
import { sortedSessionsAtom, useDeleteGymSession } from './gymSessions';

const COMMON_WORKOUTS = ['Weights', 'Run', 'Yoga', 'Walk'];
const MAX_SUGGESTION_COUNT = 6;

const suggestionsAtom = atom((get) => {
  const recentWorkouts = get(sortedSessionsAtom).map((session) => session.workout);
  return [...new Set([...recentWorkouts, ...COMMON_WORKOUTS])].slice(0, MAX_SUGGESTION_COUNT);
});

export function GymSessionFormScreen({ route }: StaticScreenProps<{ date: string; sessionId?: string }>): ReactNode {
  const { date, sessionId } = route.params;
  const store = useRecordStore();
  const today = useToday();
  const session = useAtomValue(sortedSessionsAtom).find(({ id }) => id === sessionId);
  const suggestions = useAtomValue(suggestionsAtom);
  const deleteSession = useDeleteGymSession();
  const { control, ...form } = useSaveForm({
    schema: gymSessionFormSchema,
    defaultValues: session ? convertToGymSessionFields(session) : createGymSessionFields(date),
  });
  const workout = useWatch({ control, name: 'workout' });

  function saveValues(values: GymSessionValues): Promise<void> {
    return store.runTransaction((transaction) => saveGymSession(transaction, values, sessionId));
  }

  return (
    <FormScreen
      title={sessionId ? 'Edit workout' : 'New workout'}
      form={form}
      shouldClose={sessionId !== undefined && !session}
      actions={session && <IconButton icon={Trash} label="Delete workout" onPress={() => deleteSession(session)} />}
      footer={<Button label="Save workout" isLoading={form.isSaving} onPress={() => form.submitForm(saveValues)} />}
    >
      <TextField control={control} name="workout" label="Workout" />
      <ChipRow>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === workout}
            onPress={() => form.setValue('workout', suggestion, { shouldDirty: true, shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <TextField control={control} name="minutes" label="Duration" inputMode="numeric" trailing="minutes" />
      <DateField control={control} name="date" label="Date" maxDate={today} />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}
