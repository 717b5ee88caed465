import { setBackgroundColorAsync } from 'expo-system-ui';

import { PALETTES, type Scheme } from '@/constants/tokens';

export function matchSystemBars(scheme: Scheme): void {
  document.documentElement.style.colorScheme = scheme;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]'))
    meta.setAttribute('content', PALETTES[scheme].card);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
