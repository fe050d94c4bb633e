import type { ReactNode } from 'react';
import type { TextProps } from './Text';

import { formatPnl } from '@niyam/core/currency/format';

import { getPnlColor } from '../theme/themes';
import { Text } from './Text';

interface PnlTextProps extends TextProps {
  paise: number;
}

export function PnlText({ paise, variant = 'strong', ...props }: PnlTextProps): ReactNode {
  return (
    <Text variant={variant} color={getPnlColor(paise)} {...props}>
      {formatPnl(paise)}
    </Text>
  );
}
