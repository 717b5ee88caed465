import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { PALETTES, type Scheme } from '@/constants/tokens';

/** Makes what the system draws, such as the keyboard and the share sheet, match the app's theme. */
export function matchSystemBars(scheme: Scheme, followsSystem: boolean): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
  void setBackgroundColorAsync(PALETTES[scheme].page);
}
