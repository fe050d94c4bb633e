import type { ReactNode } from 'react';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addToMonth } from '@niyam/core/time/calendar';
import { formatDate } from '@niyam/core/time/format';

import { MIN_TOUCH_SIZE } from '../theme/tokens';
import { Chip } from './Chip';
import { Dialog } from './dialog/Dialog';
import { Icon } from './Icon';
import { Row } from './layout';
import { Pager } from './Pager';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthPickerProps {
  /** `YYYY-MM`. */
  month: string;
  onChange: (month: string) => void;
}

function MonthGrid({ month, onChange }: MonthPickerProps): ReactNode {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addToMonth(`${year}-01`, index));
  return (
    <>
      <Pager unit="year" onStep={(step) => setYear(year + step)}>
        <Text variant="value">{year}</Text>
      </Pager>
      <Row wrap gap={0}>
        {months.map((candidate) => (
          <View key={candidate} style={styles.cell}>
            <Chip
              label={formatDate(candidate, 'MMM')}
              isBorderless
              isSelected={candidate === month}
              onPress={() => onChange(candidate)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

export function MonthPicker({ month, onChange }: MonthPickerProps): ReactNode {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const title = formatDate(month, 'MMMM YYYY');

  function selectMonth(selectedMonth: string): void {
    setIsDialogOpen(false);
    onChange(selectedMonth);
  }

  return (
    <View>
      <Pager unit="month" onStep={(step) => onChange(addToMonth(month, step))}>
        <Touchable label={`${title}, choose a month`} onPress={() => setIsDialogOpen(true)} style={styles.title}>
          <Text variant="value">{title}</Text>
          <Icon icon={ChevronDown} color="textMuted" size={16} />
        </Touchable>
      </Pager>
      <Dialog title="Go to month" isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)}>
        <MonthGrid month={month} onChange={selectMonth} />
      </Dialog>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 4 },
  cell: { width: '33.33%' },
});
