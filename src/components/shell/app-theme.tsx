import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { PALETTES } from '@/constants/tokens';
import { useChosenScheme } from '@/hooks/use-chosen-scheme';
import { SchemeContext } from '@/hooks/use-theme';

/** Applies the chosen theme to the screens, the navigator and the system bars. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const scheme = useChosenScheme();
  const { page } = PALETTES[scheme];
  const barIcons = scheme === 'dark' ? 'light' : 'dark';
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={barIcons} />
      <NavigationBar style={barIcons} />
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}
