import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PALETTES } from '@/constants/tokens';
import { SchemeContext } from '@/hooks/use-theme';
import { useSettings } from '@/store/settings';

/** Applies the chosen theme to the screens, the navigator and the system bars. */
export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const { page } = PALETTES[scheme];
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => {
    void setBackgroundColorAsync(page);
  }, [page]);
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page } }}>
        {children}
      </ThemeProvider>
    </SchemeContext>
  );
}
