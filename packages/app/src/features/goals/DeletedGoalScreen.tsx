import type { ReactNode } from 'react';

import Target from 'lucide-react-native/icons/target';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

/** Replaces a goal's screen if a sync deletes the goal while it is open. */
export function DeletedGoalScreen(): ReactNode {
  return (
    <Screen title="Goal">
      <EmptyState
        icon={Target}
        iconColor="textMuted"
        title="This goal was deleted"
        hint="Go back to see your other goals."
      />
    </Screen>
  );
}
