import type { ReactNode } from 'react';

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Row } from './layout';

interface PagerProps {
  /** Completes the buttons' labels: "Previous month". */
  unit: string;
  onStep: (step: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
  children: ReactNode;
}

/** A title between previous and next buttons. */
export function Pager({ unit, onStep, hasPrevious = true, hasNext = true, children }: PagerProps): ReactNode {
  return (
    <Row justify="space-between" gap={0} style={styles.pager}>
      <IconButton icon={ChevronLeft} label={`Previous ${unit}`} disabled={!hasPrevious} onPress={() => onStep(-1)} />
      {children}
      <IconButton icon={ChevronRight} label={`Next ${unit}`} disabled={!hasNext} onPress={() => onStep(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the icons, rather than their touch targets, with the content's edges.
  pager: { marginHorizontal: -12 },
});
