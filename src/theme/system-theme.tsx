import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from './colors';

/** The navigator paints behind screens as they slide, so it needs the app's background too. */
const navigationThemes = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
};

/** Follows the system's light or dark setting, live. */
export function SystemTheme({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <ThemeProvider value={isDark ? navigationThemes.dark : navigationThemes.light}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
