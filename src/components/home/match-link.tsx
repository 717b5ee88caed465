import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tap } from '@/components/ui/tap';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import { themedStyles } from '@/hooks/use-theme';
import type { MatchRow } from '@/lib/history/row';
import { fullDate, occasionText, resultSpoken } from '@/lib/report/occasion';

import { SwipeToDelete } from './swipe';

const ACTIONS = [{ name: 'delete', label: 'Delete match' }];

export interface MatchLinkProps {
  row: MatchRow;
  onDelete: (row: MatchRow) => void;
}

/** A tap opens the match. A swipe, a long press or a screen reader's action asks to delete it. */
export function MatchLink({ row, onDelete, children }: MatchLinkProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const ask = (): void => onDelete(row);
  return (
    <SwipeToDelete onSwipe={ask}>
      <View style={styles.ground}>
        <Tap
          testID="match-row"
          label={`${resultSpoken(row, row.score)}. ${occasionText(row, fullDate(row.createdAt))}`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={ask}
          onLongPress={ask}
          onPress={() =>
            router.navigate(row.status === 'finished' ? `/match/${row.id}/summary` : matchHref(row.id))
          }
          style={styles.content}
        >
          {children}
        </Tap>
      </View>
    </SwipeToDelete>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.card },
  content: { gap: SPACE.xs, padding: SPACE.md },
}));
