import type { ReactNode } from 'react';
import type { Answer, AnswerType, Question } from '@niyam/core/tradebook/planning/questions';
import type { PriceRequest } from './AnswerDialog';
import type { AnswersProps } from './QuestionsOverview';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@niyam/core/currency/format';

import { SPACING } from '../../theme/tokens';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { VirtualList } from '../../ui/VirtualList';
import { AnswerDialog } from './AnswerDialog';
import { QuestionCard } from './QuestionCard';
import { QuestionsOverview } from './QuestionsOverview';

/** Keeps the options below the questions within reach. */
const COLLAPSED_QUESTION_COUNT = 3;

interface QuestionListProps extends AnswersProps {
  header: ReactNode;
  footer: ReactNode;
}

export function QuestionList({ header, footer, ...answersProps }: QuestionListProps): ReactNode {
  const { questions, answers, onChange } = answersProps;
  const [isExpanded, setIsExpanded] = useState(false);
  // The request outlives `isDialogOpen`, so that the dialog keeps its content while it fades out.
  const [priceRequest, setPriceRequest] = useState<PriceRequest | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const visibleQuestions = isExpanded ? questions : questions.slice(0, COLLAPSED_QUESTION_COUNT);

  function saveAnswer({ contractKey }: Question, answer: Answer): void {
    setIsDialogOpen(false);
    onChange(new Map(answers).set(contractKey, answer));
  }

  function selectAnswerType(question: Question, type: AnswerType): void {
    if (type !== 'settled' && type !== 'openedEarlier') return saveAnswer(question, { type });
    setPriceRequest({ question, type, previousAnswer: answers.get(question.contractKey) });
    setIsDialogOpen(true);
  }

  return (
    <>
      <VirtualList
        data={visibleQuestions.map((question) => ({ key: question.contractKey, type: 'question', question }))}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column>
            {header}
            {questions.length > 0 && <QuestionsOverview {...answersProps} />}
          </Column>
        }
        renderItem={({ item: { key, question } }) => (
          <View style={styles.item}>
            <QuestionCard
              question={question}
              answer={answers.get(key)}
              onSelect={(type) => selectAnswerType(question, type)}
            />
          </View>
        )}
        ListFooterComponent={
          <Column style={styles.item}>
            {visibleQuestions.length < questions.length && (
              <Button
                label={`Show all ${formatCount(questions.length, 'contract')}`}
                variant="secondary"
                onPress={() => setIsExpanded(true)}
              />
            )}
            {footer}
          </Column>
        }
      />
      {priceRequest && (
        <AnswerDialog
          {...priceRequest}
          isOpen={isDialogOpen}
          onClose={() => setIsDialogOpen(false)}
          onAnswer={(answer) => saveAnswer(priceRequest.question, answer)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingTop: 8, paddingBottom: 24 },
  item: { paddingTop: SPACING.gap },
});
