import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { nameLines, ScorePair } from '@/components/match/score-line';
import { CardSlice, type SliceEnds } from '@/components/ui/card-slice';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { occasionText, shortDate } from '@/lib/report/occasion';

import { MatchLink, type MatchLinkProps } from './match-link';

/** What a line of a name holds on the narrowest phone. */
const LINE_LETTERS = 9;

export function ResultRow({ row, first, last, onDelete }: MatchLinkProps & SliceEnds): ReactNode {
  const occasion = occasionText(row, shortDate(row.createdAt));
  return (
    <CardSlice first={first} last={last}>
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
    </CardSlice>
  );
}

const styles = StyleSheet.create({ name: displayStyle(16) });
