import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { KITS, PALETTES, type KitColors, type KitId, type Palette, type Scheme } from '@/constants/tokens';
import { memoByRef, memoByValue } from '@/lib/memo';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

export function useKit(id: KitId): KitColors {
  return KITS[id][useContext(SchemeContext)];
}

/** A surface in a team's colour. The outline keeps a white or black kit apart from the page. */
export const kitSurface = memoByRef(
  (kit: KitColors): ViewStyle =>
    StyleSheet.create({ surface: { backgroundColor: kit.fill, borderColor: kit.accent, borderWidth: 1 } })
      .surface,
);

/** Makes a hook that gives one style sheet for the current theme, built once a theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheetFor = memoByValue((scheme: Scheme) => StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
