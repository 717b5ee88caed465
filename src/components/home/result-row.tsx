import type { ReactNode } from 'react';
import { View } from 'react-native';

import { nameLines, ScorePair } from '@/components/match/score-line';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { RADIUS, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { occasionText, shortDate } from '@/lib/report/occasion';

import { MatchLink, type MatchLinkProps } from './match-link';

/** What a line of a name holds on the narrowest phone. */
const LINE_LETTERS = 9;

interface ResultRowProps extends MatchLinkProps {
  /** A month's rows join into one card, whose ends these are. */
  first: boolean;
  last: boolean;
}

export function ResultRow({ row, first, last, onDelete }: ResultRowProps): ReactNode {
  const styles = useStyles();
  const occasion = occasionText(row, shortDate(row.createdAt));
  return (
    <View style={[styles.slice, first && styles.first, last ? styles.last : styles.inner]}>
      {!first && <View style={styles.rule} />}
      <MatchLink row={row} onDelete={onDelete}>
        <Row gap={SPACE.xs}>
          <Shirt kit={row.homeKit} />
          <Txt
            variant="name"
            lines={nameLines(row.homeName, LINE_LETTERS)}
            style={[layout.grow, styles.name]}
          >
            {row.homeName}
          </Txt>
          <ScorePair row={row} height={29} />
          <Txt
            variant="name"
            lines={nameLines(row.awayName, LINE_LETTERS)}
            align="right"
            style={[layout.grow, styles.name]}
          >
            {row.awayName}
          </Txt>
          <Shirt kit={row.awayKit} />
        </Row>
        <Txt variant="caption" tone="soft" align="center" lines={1}>
          {row.abandoned ? `Abandoned · ${occasion}` : occasion}
        </Txt>
      </MatchLink>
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
  name: displayStyle(16),
}));
