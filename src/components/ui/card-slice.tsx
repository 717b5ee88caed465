import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';

export interface SliceEnds {
  first: boolean;
  last: boolean;
}

/** One row of a recycled list whose rows join into a card. */
export function CardSlice({ first, last, children }: SliceEnds & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last ? styles.last : styles.inner]}>
      {!first && <View style={styles.rule} />}
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  // Matches the last row in height: FlashList ignores a difference of one point, which shows as a seam.
  inner: { paddingBottom: 1 },
  rule: { height: 1, marginHorizontal: SPACE.md, backgroundColor: colors.line },
}));
