import type { ReactNode } from 'react';
import type { Goal } from '@niyam/core/goals/goals';

import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { deleteGoal, restoreGoal, setGoalStatus } from '@niyam/core/goals/actions';

import { useDeleteWithUndo, useRunAction } from '../../state/actions';
import { useToast } from '../../state/feedback';
import { useRecordStore } from '../../state/store';
import { IconButton } from '../../ui/IconButton';

/** The buttons in the header of a goal's screen. */
export function GoalActions({ goal }: { goal: Goal }): ReactNode {
  const navigation = useNavigation();
  const store = useRecordStore();
  const runAction = useRunAction();
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const isArchived = goal.status === 'archived';

  async function toggleArchived(): Promise<void> {
    await store.runTransaction((transaction) =>
      setGoalStatus(transaction, goal.id, isArchived ? 'active' : 'archived'),
    );
    showToast({ message: isArchived ? 'Goal reopened' : 'Goal archived' });
  }

  function requestDelete(): void {
    const contributions = store.getRecords('goalContributions').filter(({ goalId }) => goalId === goal.id);
    deleteWithUndo({
      collection: 'goals',
      records: store.getRecords('goals').filter(({ id }) => id === goal.id),
      title: 'Delete this goal?',
      message: `${goal.name} and its contributions will be removed. Your trades stay as they are.`,
      toastMessage: 'Goal deleted',
      deleteRecord: deleteGoal,
      restoreRecord: (transaction, record) => restoreGoal(transaction, record, contributions),
      onDeleted: () => navigation.goBack(),
    });
  }

  return (
    <>
      <IconButton
        icon={Pencil}
        label="Edit goal"
        onPress={() => navigation.navigate('GoalForm', { goalId: goal.id })}
      />
      <IconButton
        icon={isArchived ? ArchiveRestore : Archive}
        label={isArchived ? 'Reopen goal' : 'Archive goal'}
        onPress={() => runAction(toggleArchived)}
      />
      <IconButton icon={Trash} label="Delete goal" onPress={requestDelete} />
    </>
  );
}
