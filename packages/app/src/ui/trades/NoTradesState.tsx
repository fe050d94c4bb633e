import type { ReactNode } from 'react';

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

const CANDLES = [
  { top: 54, height: 26 },
  { top: 42, height: 28 },
  { top: 46, height: 18 },
  { top: 28, height: 32 },
  { top: 10, height: 36 },
];

function CandlesIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={180} height={92} aria-hidden>
      <Path d="M0 18h180M0 48h180M0 78h180" stroke={colors.border} />
      {CANDLES.map(({ top, height }, index) => (
        <G key={top} fill={index === CANDLES.length - 1 ? colors.accent : colors.border}>
          <Rect x={25 + 32 * index} y={top - 10} width={2} height={height + 20} rx={1} />
          <Rect x={19 + 32 * index} y={top} width={14} height={height} rx={2} />
        </G>
      ))}
    </Svg>
  );
}

export function NoTradesState({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState title={title} hint={hint} illustration={<CandlesIllustration />}>
      <Button label="Log a trade" icon={Plus} onPress={() => navigation.navigate('TradeForm')} />
      {children ?? (
        <Button label="Import from broker" variant="secondary" onPress={() => navigation.navigate('Import')} />
      )}
    </EmptyState>
  );
}
