import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { ScoreTile } from '@/components/ui/score-tile';
import { Column, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { RADIUS } from '@/constants/tokens';
import { themedStyles, useKit } from '@/hooks/use-theme';
import { leaderOf } from '@/lib/match/score';
import type { Match, MatchDoc, Team } from '@/lib/match/types';
import { teamKit } from '@/lib/match/wording';
import { statLines, statText, type StatLine } from '@/lib/report/team-stats';

function Bar({ match, line, team }: { match: Match; line: StatLine; team: Team }): ReactNode {
  const styles = useStyles();
  const { accent } = useKit(teamKit(match, team));
  return (
    <View style={[styles.track, team === 'home' && styles.end]}>
      <View
        style={[styles.bar, { width: `${(100 * line.values[team]) / line.full}%`, backgroundColor: accent }]}
      />
    </View>
  );
}

function PairedBars({ match, line }: { match: Match; line: StatLine }): ReactNode {
  const styles = useStyles();
  const tile = (team: Team): ReactNode => (
    <View style={[styles.figure, team === 'away' && styles.end]}>
      <ScoreTile
        testID={`stat-${line.key}-${team}`}
        side={team}
        height={26}
        value={line.texts[team]}
        filled={leaderOf(line.values) === team}
      />
    </View>
  );
  return (
    <Row accessible role="group" aria-label={statText(line)} gap={0}>
      {tile('home')}
      <Column grow gap={3}>
        <Txt variant="caption" tone="soft" align="center">
          {line.label}
        </Txt>
        <Row gap={3}>
          <Bar match={match} line={line} team="home" />
          <Bar match={match} line={line} team="away" />
        </Row>
      </Column>
      {tile('away')}
    </Row>
  );
}

export function StatsCard({ doc }: { doc: MatchDoc }): ReactNode {
  const lines = statLines(doc);
  return (
    <Card title="Team stats">
      {lines.map((line) => (
        <PairedBars key={line.key} match={doc.match} line={line} />
      ))}
      {lines.length === 0 && (
        <Txt tone="soft">None were counted. The grey buttons on the pad fill this table.</Txt>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.tile },
  bar: { height: 6, borderRadius: RADIUS.pill },
  figure: { width: 58, alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
}));
