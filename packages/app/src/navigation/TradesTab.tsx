import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LineChart } from '../charts/render/LineChart';
import { Screen, ScreenContent } from '../ui/Screen';

const POINTS = [0, -300, 500, 1200, 900].map((y, index) => ({ x: 20800 + index, y: y * 100 }));

export function TradesTab({
  route,
}: StaticScreenProps<{ segment: 'journal' | 'stats' | 'calendar' | 'discipline' } | undefined>): ReactNode {
  return (
    <Screen kind="tab" title="Trades">
      <ScreenContent>
        <LineChart summary={route.params?.segment ?? ''} points={POINTS} />
      </ScreenContent>
    </Screen>
  );
}
