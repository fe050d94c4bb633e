import type { ReactNode } from 'react';
import type { ColorName } from '../theme/themes';

import { Children } from 'react';

import { useAmountMask } from './amountMask';
import { FittedText } from './FittedText';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

interface FigureProps {
  label: string;
  value: string;
  color?: ColorName;
  caption?: string;
}

/** A label above its value. Figures share the width of a `Row` equally. */
export function Figure({ label, value, color, caption }: FigureProps): ReactNode {
  const maskText = useAmountMask();
  return (
    <Column
      fill
      gap={1}
      accessible
      role="group"
      aria-label={maskText([`${label}: ${value}`, caption].filter(Boolean).join(', '))}
    >
      <Text variant="caption">{label}</Text>
      <FittedText variant="value" color={color}>
        {value}
      </FittedText>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}

/** Figures in three columns, or two on a compact screen. */
export function FigureGrid({ children }: { children: ReactNode }): ReactNode {
  const columnCount = useIsCompact() ? 2 : 3;
  return (
    <Row wrap gap={0} align="flex-end" style={{ rowGap: 12, marginRight: -6 }}>
      {Children.map(children, (figure) => (
        <Row style={{ width: `${Math.floor(100 / columnCount)}%`, paddingRight: 6 }}>{figure}</Row>
      ))}
    </Row>
  );
}

/** A label on the left and its value on the right. */
export function FigureRow({ label, value, color }: Omit<FigureProps, 'caption'>): ReactNode {
  const maskText = useAmountMask();
  return (
    <Row accessible role="group" aria-label={maskText(`${label}: ${value}`)}>
      <Text fill>{label}</Text>
      <Text variant="strong" color={color}>
        {value}
      </Text>
    </Row>
  );
}

/** A screen's main amount. */
export function HeadlineFigure({ label, value, color, caption }: FigureProps): ReactNode {
  return (
    <Column gap={0}>
      <Text variant="label">{label}</Text>
      <FittedText color={color}>{value}</FittedText>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}
