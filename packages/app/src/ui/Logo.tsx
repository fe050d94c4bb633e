import type { ReactNode } from 'react';

import Svg, { Path, Rect } from 'react-native-svg';

import { THEMES } from '../theme/themes';

/** An N whose stems are candlesticks. It is the same in both themes. */
export function Logo({ size }: { size: number }): ReactNode {
  const { accent, onAccent } = THEMES.dark.colors;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={accent} />
      <Path d="M21 12v40M43 12v40" stroke={onAccent} strokeWidth={2.5} strokeLinecap="round" />
      <Path d="M17 19h8l14 15V19h8v26h-8L25 30v15h-8z" fill={onAccent} stroke={onAccent} strokeLinejoin="round" />
    </Svg>
  );
}
