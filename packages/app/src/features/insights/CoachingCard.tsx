import type { ReactNode } from 'react';
import type { DisciplineLimits } from '@niyam/core/discipline/schema';

import { useAtomValue } from 'jotai';
import { Fragment } from 'react';

import { saveRules } from '@niyam/core/discipline/rules';

import { useRunAction } from '../../state/actions';
import { useToast } from '../../state/feedback';
import { currentLimitsAtom } from '../../state/flags';
import { useRecordStore } from '../../state/store';
import { useFocusedAtomValue } from '../../state/useFocusedAtomValue';
import { TextButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Divider } from '../../ui/layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { coachingTipsAtom } from './atoms';

export function CoachingCard(): ReactNode {
  const store = useRecordStore();
  const tips = useFocusedAtomValue(coachingTipsAtom);
  const limits = useAtomValue(currentLimitsAtom);
  const runAction = useRunAction();
  const showToast = useToast();

  async function applyRule(changes: Partial<DisciplineLimits>): Promise<void> {
    await store.runTransaction((transaction) => saveRules(transaction, { ...limits, ...changes }));
    showToast({ message: 'Your new rule starts today' });
  }

  return (
    <Card>
      <SectionHeader title="Coaching" />
      {tips.length === 0 && (
        <Text>Coaching comes from your own figures. It starts once you have a win and a loss.</Text>
      )}
      {tips.map(({ title, text, rule }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <Column gap={4}>
            <Text variant="strong">{title}</Text>
            <Text>{text}</Text>
            {rule && <TextButton label={rule.label} onPress={() => runAction(() => applyRule(rule.limits))} />}
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
