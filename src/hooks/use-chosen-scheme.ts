import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { Scheme } from '@/constants/tokens';
import { matchSystemBars } from '@/device/system-bars';
import { useSettings } from '@/store/settings';

/** The theme that Settings asks for, with the system's own parts kept in step. */
export function useChosenScheme(): Scheme {
  const chosen = useSettings((settings) => settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  useEffect(() => matchSystemBars(scheme, chosen === 'system'), [scheme, chosen]);
  return scheme;
}
