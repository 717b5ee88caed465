import { memo, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { layout } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { FORMATS, type Format, type Rules } from '@/constants/formats';
import { SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { EVENT_KINDS } from '@/lib/match/event-types';
import type { Tally } from '@/lib/match/tally';
import type { EventType } from '@/lib/match/types';
import { hasGoalKicks } from '@/lib/players/figures';

import { ActionKey, type KeyProps } from './action-key';

const StatKey = memo(function StatKey({
  count,
  width,
  ...key
}: KeyProps & { count: number; width: 'folded' | 'quarter' | 'third' }): ReactNode {
  const styles = useStyles();
  const { label } = EVENT_KINDS[key.type];
  const long = key.type === 'penConceded';
  return (
    <ActionKey {...key} label={`${label} ${count}`} style={[styles.key, styles[width], long && styles.long]}>
      <Txt variant="caption" snug style={layout.grow}>
        {label.replace(/ (?=\S+$)/, '\n')}
      </Txt>
      <Txt
        testID={`count-${key.type}`}
        allowFontScaling={false}
        style={count > 99 ? styles.smallCount : styles.count}
      >
        {count}
      </Txt>
    </ActionKey>
  );
});

interface StatKeysProps {
  id: string;
  format: Format;
  rules: Rules;
  counts: Tally['counts'];
  waiting: EventType | undefined;
  compact: boolean;
}

/** Two rows, or on a short phone one that slides, with the next key showing at its edge. */
export function StatKeys({ id, format, rules, counts, waiting, compact }: StatKeysProps): ReactNode {
  const styles = useStyles();
  const types = [...FORMATS[format].stats, ...(hasGoalKicks(rules) ? (['kickMissed'] as const) : [])];
  const keys = types.map((type) => (
    <StatKey
      key={type}
      id={id}
      type={type}
      waiting={waiting === type}
      count={counts[type] ?? 0}
      width={compact ? 'folded' : types.length > 6 ? 'quarter' : 'third'}
    />
  ));
  if (!compact) return <View style={styles.rows}>{keys}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.slider}
      contentContainerStyle={styles.row}
    >
      {keys}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  rows: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  slider: { flexGrow: 0, flexShrink: 0, marginVertical: -3, marginHorizontal: -SPACE.sm },
  row: { flexGrow: 1, gap: SPACE.xs, paddingVertical: 3, paddingHorizontal: SPACE.sm },
  key: { flexGrow: 1, flexDirection: 'row', paddingLeft: 6, paddingRight: 3, backgroundColor: colors.tile },
  quarter: { width: '22%' },
  third: { width: '30%' },
  folded: { width: 76 },
  long: { minWidth: 96 },
  count: displayStyle(20),
  smallCount: displayStyle(14),
}));
