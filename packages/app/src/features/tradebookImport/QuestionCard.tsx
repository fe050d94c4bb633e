import type { ReactNode } from 'react';
import type { Answer, AnswerType, Question } from '@niyam/core/tradebook/planning/questions';

import { formatAmount, formatInteger } from '@niyam/core/currency/format';
import { formatShortDate } from '@niyam/core/time/format';
import { getIstDate } from '@niyam/core/time/ist';
import { listAnswerTypes } from '@niyam/core/tradebook/planning/questions';
import { formatContract, SIDE_LABELS } from '@niyam/core/trades/contract';

import { useToday } from '../../state/clock';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { ANSWER_LABELS } from './answerLabels';

interface QuestionCardProps {
  question: Question;
  answer: Answer | undefined;
  onSelect: (type: AnswerType) => void;
}

function describeQuestion({ firstNewFill, netQty }: Question, answer: Answer | undefined, today: string): string {
  if (answer?.type === 'settled') return `Settled at ${formatAmount(answer.pricePaise)}`;
  if (answer?.type === 'openedEarlier') {
    const trade = `${netQty > 0 ? 'Sold' : 'Bought'} ${formatInteger(Math.abs(netQty))}`;
    return `${trade} at ${formatAmount(answer.pricePaise)} on ${formatShortDate(answer.date, today)}`;
  }
  return `Starts here with a ${firstNewFill.side} on ${formatShortDate(getIstDate(firstNewFill.at), today)}`;
}

export function QuestionCard({ question, answer, onSelect }: QuestionCardProps): ReactNode {
  const today = useToday();
  const { contract, netQty } = question;
  const side = netQty > 0 ? 'long' : 'short';
  const title = formatContract(contract) + (contract.expiry ? ` · ${formatShortDate(contract.expiry, today)}` : '');
  return (
    <Card gap={4}>
      <Row wrap gap={4} justify="space-between">
        <Text variant="strong">{title}</Text>
        <Tag label={`${SIDE_LABELS[side]} ${formatInteger(Math.abs(netQty))}`} color={side} />
      </Row>
      <Text variant="caption">{describeQuestion(question, answer, today)}</Text>
      <Row wrap gap={0} style={{ columnGap: 6 }} role="group" aria-label={title}>
        {listAnswerTypes(question, today).map((type) => (
          <Chip
            key={type}
            label={ANSWER_LABELS[type]}
            isSelected={answer?.type === type}
            onPress={() => onSelect(type)}
          />
        ))}
      </Row>
    </Card>
  );
}
