import type { ReactNode } from 'react';
import type { DateOrder } from '@niyam/core/tradebook/reading/dateCells';
import type { AmbiguousDate } from '@niyam/core/tradebook/reading/dateOrder';

import CalendarSearch from 'lucide-react-native/icons/calendar-search';

import { formatDate } from '@niyam/core/time/format';
import { DATE_ORDERS } from '@niyam/core/tradebook/reading/dateCells';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ImportLayout } from './ImportLayout';

interface DateOrderQuestionProps {
  example: AmbiguousDate;
  onChoose: (order: DateOrder) => void;
}

export function DateOrderQuestion({ example, onChoose }: DateOrderQuestionProps): ReactNode {
  return (
    <ImportLayout>
      <EmptyState
        icon={CalendarSearch}
        title={`Which day is ${example.dateText}?`}
        hint="The dates in this file can be read either way. Your answer applies to all of them."
      >
        {DATE_ORDERS.map((order) => (
          <Button
            key={order}
            label={formatDate(example.datesByOrder[order], 'D MMMM YYYY')}
            variant="secondary"
            onPress={() => onChoose(order)}
          />
        ))}
      </EmptyState>
    </ImportLayout>
  );
}
