import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ClockText } from '@/components/match/clock-text';
import { ScoreLine } from '@/components/match/score-line';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { rowOf } from '@/lib/history/row';
import type { MatchDoc } from '@/lib/match/types';
import { fullDate, outcomeText } from '@/lib/report/occasion';

export function ResultHeader({ doc }: { doc: MatchDoc }): ReactNode {
  const styles = useStyles();
  const { status, abandoned, createdAt } = doc.match;
  return (
    <View style={styles.header}>
      <ScoreLine testID="score" row={rowOf(doc)} date={fullDate(createdAt)}>
        {status === 'live' ? (
          <ClockText doc={doc} variant="caption" tone="soft" style={styles.clock} />
        ) : (
          <Txt
            testID="outcome"
            variant={abandoned ? 'captionStrong' : 'caption'}
            tone={abandoned ? 'warn' : 'soft'}
          >
            {outcomeText(doc)}
          </Txt>
        )}
      </ScoreLine>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { padding: SPACE.md, borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  clock: { fontVariant: ['tabular-nums'] },
}));
