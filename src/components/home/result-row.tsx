import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { nameLines, ScorePair } from '@/components/match/score-line';
import { CardSlice, type SliceEnds } from '@/components/ui/card-slice';
import { Shirt } from '@/components/ui/shirt';
import { layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { TEAMS, type Team } from '@/lib/match/types';
import { teamName } from '@/lib/match/wording';
import { occasionText, shortDate } from '@/lib/report/occasion';

import { MatchLink, type MatchLinkProps } from './match-link';

/** What a line of a name holds on the narrowest phone. */
const LINE_LETTERS = 9;

export function ResultRow({ row, first, last, onDelete }: MatchLinkProps & SliceEnds): ReactNode {
  const occasion = occasionText(row, shortDate(row.createdAt));
  const letters = LINE_LETTERS - TEAMS.filter((team) => row.score[team] > 99).length;
  const name = (team: Team): ReactNode => (
    <Txt
      snug
      variant="name"
      lines={nameLines(teamName(row, team), letters)}
      align={team === 'home' ? 'left' : 'right'}
      style={[layout.grow, styles.name]}
    >
      {teamName(row, team)}
    </Txt>
  );
  return (
    <CardSlice first={first} last={last}>
      <MatchLink row={row} onDelete={onDelete}>
        <Row gap={SPACE.xs}>
          <Shirt kit={row.homeKit} />
          {name('home')}
          <ScorePair row={row} height={29} />
          {name('away')}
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
