import type { ReactNode } from 'react';

import { useAtom } from 'jotai';
import { useState } from 'react';

import { pendingConfirmationAtom } from '../../state/feedback';
import { Button } from '../Button';
import { Row } from '../layout';
import { Text } from '../Text';
import { Dialog } from './Dialog';

/** Shows the dialog that `useConfirmation` requests. */
export function ConfirmationHost(): ReactNode {
  const [confirmation, setConfirmation] = useAtom(pendingConfirmationAtom);
  const [answer, setAnswer] = useState<boolean | null>(null);

  function resolveConfirmation(): void {
    setConfirmation(null);
    setAnswer(null);
    confirmation?.resolve(answer === true);
  }

  if (!confirmation) return null;
  return (
    <Dialog
      title={confirmation.title}
      isOpen={answer === null}
      onClose={() => setAnswer(false)}
      onHidden={resolveConfirmation}
    >
      <Text>{confirmation.message}</Text>
      <Row wrap>
        <Button
          label={confirmation.cancelLabel ?? 'Cancel'}
          variant="secondary"
          fill
          onPress={() => setAnswer(false)}
        />
        <Button
          label={confirmation.confirmLabel}
          variant={confirmation.isDestructive ? 'destructive' : 'primary'}
          fill
          onPress={() => setAnswer(true)}
        />
      </Row>
    </Dialog>
  );
}
