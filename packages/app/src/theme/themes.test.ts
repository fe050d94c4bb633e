import type { ColorName, Theme } from './themes';

import { calculateHeatAlpha } from '../charts/layout/heatGridLayout';
import { THEMES } from './themes';

const MIN_CONTRAST_RATIO = 4.5;
const SIGNAL_COLORS: ColorName[] = [
  'accent',
  'profit',
  'loss',
  'long',
  'short',
  'stopLoss',
  'warning',
  'chartTertiary',
];
const TEXT_COLORS: ColorName[] = ['textStrong', 'text', 'textMuted', ...SIGNAL_COLORS];

function getChannels(theme: Theme, color: ColorName) {
  return [1, 3, 5].map((start) => parseInt(theme.colors[color].slice(start, start + 2), 16) / 255);
}

function blendColors(theme: Theme, color: ColorName, surface: ColorName, alpha: number) {
  const channels = getChannels(theme, color);
  return getChannels(theme, surface).map((channel, index) => channel * (1 - alpha) + channels[index]! * alpha);
}

function calculateLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

/** As defined by WCAG 2. */
function calculateContrast(theme: Theme, color: ColorName, background: number[]) {
  const luminances = [getChannels(theme, color), background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(THEMES))('$name theme contrast', (theme) => {
  it.each(['background', 'surface', 'surfaceRaised'] as const)(
    'reaches 4.5:1 for every text colour on %s',
    (surface) => {
      expect(
        TEXT_COLORS.filter(
          (color) => calculateContrast(theme, color, getChannels(theme, surface)) < MIN_CONTRAST_RATIO,
        ),
      ).toEqual([]);
    },
  );

  it.each(['background', 'surface'] as const)('reaches 4.5:1 for tags and banners on %s', (surface) => {
    const getTagContrast = (color: ColorName) =>
      calculateContrast(theme, color, blendColors(theme, color, surface, theme.tintAlpha));

    expect(['text' as const, ...SIGNAL_COLORS].filter((color) => getTagContrast(color) < MIN_CONTRAST_RATIO)).toEqual(
      [],
    );
  });

  it('reaches 4.5:1 for text on filled buttons and price tags', () => {
    expect(
      SIGNAL_COLORS.filter(
        (color) => calculateContrast(theme, 'onAccent', getChannels(theme, color)) < MIN_CONTRAST_RATIO,
      ),
    ).toEqual([]);
  });

  it.each(['profit', 'loss'] as const)('reaches 4.5:1 on the strongest %s cell of the calendar', (color) => {
    const cell = blendColors(theme, color, 'background', calculateHeatAlpha(1, 1));

    expect(calculateContrast(theme, 'textStrong', cell)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
