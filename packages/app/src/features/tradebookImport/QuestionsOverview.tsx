import type { ReactNode } from 'react';
import type { Answer, Question } from '@niyam/core/tradebook/planning/questions';

import CircleCheck from 'lucide-react-native/icons/circle-check';

import { formatCount, formatInteger } from '@niyam/core/currency/format';
import { formatShortDate } from '@niyam/core/time/format';
import { answerRemainingQuestions } from '@niyam/core/tradebook/planning/questions';

import { useToday } from '../../state/clock';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { ANSWER_LABELS } from './answerLabels';

const BULK_ANSWER_TYPES = ['expiredWorthless', 'stillOpen', 'leaveOut'] as const;

export interface AnswersProps {
  questions: readonly Question[];
  answers: ReadonlyMap<string, Answer>;
  onChange: (answers: ReadonlyMap<string, Answer>) => void;
}

/** Says how many questions remain, and offers one answer for all of them. */
export function QuestionsOverview({ questions, answers, onChange }: AnswersProps): ReactNode {
  const today = useToday();
  const remainingCount = questions.filter(({ contractKey }) => !answers.has(contractKey)).length;

  if (remainingCount === 0) {
    const clearAction = { label: 'Clear answers', onPress: () => onChange(new Map()) };
    return <Banner color="accent" icon={CircleCheck} message="Every contract has an answer." action={clearAction} />;
  }
  return (
    <>
      <Banner
        message={`${formatCount(remainingCount, 'contract isn’t', 'contracts aren’t')} squared off in this file. Tell us what happened, so your P&L is right.`}
      />
      {remainingCount > 1 && (
        <Card gap={4}>
          <SectionHeader title="Answer many at once" />
          <Text variant="caption">{`First mark any that you opened before ${formatShortDate(questions[0]!.fileStartDate, today)}.`}</Text>
          <Row wrap gap={0} style={{ columnGap: 6 }}>
            {BULK_ANSWER_TYPES.map((type) => {
              const nextAnswers = answerRemainingQuestions(questions, answers, { type }, today);
              const answerCount = nextAnswers.size - answers.size;
              const label = `${ANSWER_LABELS[type]} (${formatInteger(answerCount)})`;
              return answerCount > 0 && <Chip key={type} label={label} onPress={() => onChange(nextAnswers)} />;
            })}
          </Row>
        </Card>
      )}
    </>
  );
}
