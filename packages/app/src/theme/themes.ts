const DARK_COLORS = {
  background: '#16171a',
  surface: '#1d1e22',
  surfaceRaised: '#26272c',
  border: '#2b2c31',
  backdrop: '#000000',
  textStrong: '#f2f3f5',
  text: '#adb1b8',
  textMuted: '#8f939a',
  accent: '#0ecb81',
  onAccent: '#06140e',
  profit: '#0ecb81',
  loss: '#ff6478',
  long: '#22b4e4',
  short: '#fa7b77',
  stopLoss: '#f98a3c',
  warning: '#ffa726',
  chartTertiary: '#a78bfa',
};

export type ColorName = keyof typeof DARK_COLORS;

export interface Theme {
  name: 'dark' | 'light';
  colors: Record<ColorName, string>;
  tintAlpha: number;
}

export const THEMES: Record<Theme['name'], Theme> = {
  dark: { name: 'dark', tintAlpha: 0.14, colors: DARK_COLORS },
  light: {
    name: 'light',
    tintAlpha: 0.1,
    colors: {
      background: '#f6f7f8',
      surface: '#ffffff',
      surfaceRaised: '#eeeff1',
      border: '#e3e4e7',
      backdrop: '#18181b',
      textStrong: '#18181b',
      text: '#52525b',
      textMuted: '#686871',
      accent: '#067550',
      onAccent: '#ffffff',
      profit: '#067550',
      loss: '#c42240',
      long: '#076f94',
      short: '#b83a36',
      stopLoss: '#b0470a',
      warning: '#935800',
      chartTertiary: '#6d4bd8',
    },
  },
};

/** The translucent fill behind text or an icon of the same colour. */
export function getTint(theme: Theme, color: ColorName, alpha = theme.tintAlpha): string {
  return (
    theme.colors[color] +
    Math.round(alpha * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export function getPnlColor(pnl: number): ColorName {
  if (pnl === 0) return 'textStrong';
  return pnl > 0 ? 'profit' : 'loss';
}
