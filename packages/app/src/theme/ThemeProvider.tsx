import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { getTint, THEMES } from './themes';
import { FONTS } from './tokens';
import { ThemeContext } from './useTheme';

/** The icons that the date picker requests by name. */
const PAPER_ICONS: Record<string, LucideIcon> = {
  'chevron-down': ChevronDown,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'menu-down': ChevronDown,
  'menu-up': ChevronUp,
};

function PaperIcon({ name, size, color }: { name: string; size: number; color?: string }): ReactNode {
  const Glyph = PAPER_ICONS[name];
  return Glyph && <Glyph size={size} color={color} strokeWidth={1.8} />;
}

function createPaperTheme(theme: Theme, base: MD3Theme): MD3Theme {
  const { colors } = theme;
  const { surface } = colors;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: getTint(theme, 'accent'),
      onPrimaryContainer: colors.accent,
      background: colors.background,
      surface,
      onSurface: colors.textStrong,
      surfaceVariant: colors.surfaceRaised,
      onSurfaceVariant: colors.text,
      surfaceDisabled: colors.surfaceRaised,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.loss,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

const PAPER_SETTINGS = { icon: PaperIcon };
const PAPER_THEMES = {
  dark: createPaperTheme(THEMES.dark, MD3DarkTheme),
  light: createPaperTheme(THEMES.light, MD3LightTheme),
};

interface ThemeProviderProps {
  preference: Theme['name'] | 'system';
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactNode {
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName = preference === 'system' ? systemThemeName : preference;
  return (
    <ThemeContext value={THEMES[themeName]}>
      <PaperProvider theme={PAPER_THEMES[themeName]} settings={PAPER_SETTINGS}>
        <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
