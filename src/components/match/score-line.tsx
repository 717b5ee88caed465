import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScoreTile } from '@/components/ui/score-tile';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import type { MatchRow } from '@/lib/history/row';
import { leaderOf } from '@/lib/match/score';
import type { Team } from '@/lib/match/types';
import { statusText, teamKit, teamName } from '@/lib/match/wording';
import { occasionText } from '@/lib/report/occasion';

/** A name wraps only if a space parts it into two lines of `letters`. Any other ends in an ellipsis. */
export function nameLines(name: string, letters: number): number {
  const space = name.lastIndexOf(' ', letters);
  return space > 0 && name.length - space - 1 <= letters ? 2 : 1;
}

interface ScorePairProps {
  row: MatchRow;
  height: number;
  /** The two scores are `<testID>-home` and `<testID>-away`. */
  testID?: string;
}

/** Both score tiles, with where the match stands between them. */
export function ScorePair({ row, height, testID }: ScorePairProps): ReactNode {
  const status = statusText(row);
  const tile = (team: Team): ReactNode => (
    <ScoreTile
      testID={testID && `${testID}-${team}`}
      side={team}
      height={height}
      value={row.score[team]}
      filled={leaderOf(row.score) === team}
    />
  );
  return (
    <Row gap={2}>
      {tile('home')}
      <Txt
        tone={row.status === 'live' ? 'live' : 'soft'}
        align="center"
        allowFontScaling={false}
        style={[displayStyle(Math.round(10 + height / 7)), styles.status]}
      >
        {status.short}
      </Txt>
      {tile('away')}
    </Row>
  );
}

interface ScoreLineProps extends Omit<ScorePairProps, 'height'> {
  date: string;
  /** Sits between the two names. */
  children?: ReactNode;
}

/** A match at a glance: the occasion, the shirts, the score and the names. */
export function ScoreLine({ row, date, testID, children }: ScoreLineProps): ReactNode {
  const shirt = (team: Team): ReactNode => (
    <View style={[layout.grow, layout.centre]}>
      <Shirt kit={teamKit(row, team)} size={44} />
    </View>
  );
  const name = (team: Team): ReactNode => (
    <View style={[layout.grow, team === 'home' ? styles.home : styles.away]}>
      <Txt variant="name" align="center" lines={nameLines(teamName(row, team), 12)} style={styles.name}>
        {teamName(row, team)}
      </Txt>
    </View>
  );
  return (
    <Column gap={6} style={styles.line}>
      <Txt variant="caption" tone="soft" align="center" lines={2}>
        {occasionText(row, date)}
      </Txt>
      <Row gap={0}>
        {shirt('home')}
        <ScorePair row={row} height={48} testID={testID} />
        {shirt('away')}
      </Row>
      <Row gap={SPACE.xs}>
        {name('home')}
        <View style={layout.centre}>{children}</View>
        {name('away')}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'center', width: '100%', maxWidth: 380 },
  status: { minWidth: 28 },
  home: { alignItems: 'flex-start' },
  away: { alignItems: 'flex-end' },
  // A short name sits under its shirt, and a longer one grows towards the middle.
  name: { minWidth: 84 },
});
