import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { Card } from '@/components/ui/card';
import { layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { EVENT_KINDS } from '@/lib/match/event-types';
import { TEAMS, type Match, type MatchDoc, type Team } from '@/lib/match/types';
import { teamName } from '@/lib/match/wording';
import { LINE_HEADS, scorerLines, type ScorerLine } from '@/lib/report/scorers';

/** Each entry is its own text, so that a line breaks between players and not inside one. */
function Entries({ line, team }: { line: ScorerLine; team: Team }): ReactNode {
  return (
    <View testID={`scorers-${line.type}-${team}`} style={[layout.grow, styles.entries, styles[team]]}>
      {line[team].map((entry, index, all) => (
        <Txt key={index} align={team === 'home' ? 'right' : 'left'} style={styles.entry}>
          {index < all.length - 1 ? `${entry},` : entry}
        </Txt>
      ))}
    </View>
  );
}

function Line({ match, line }: { match: Match; line: ScorerLine }): ReactNode {
  const { plural, glyph } = EVENT_KINDS[line.type];
  const head = LINE_HEADS[line.type];
  const spoken = TEAMS.map((team) => `${teamName(match, team)}: ${line[team].join(', ') || 'none'}`);
  return (
    <Row
      accessible
      role="group"
      aria-label={[plural, ...spoken].join('. ')}
      gap={SPACE.xs}
      style={styles.line}
    >
      <Entries line={line} team="home" />
      <View style={styles.head}>
        {head ? (
          <Txt variant="heading" tone="soft" allowFontScaling={false}>
            {head}
          </Txt>
        ) : (
          <EventIcon glyph={glyph} />
        )}
      </View>
      <Entries line={line} team="away" />
    </Row>
  );
}

export function ScorersCard({ doc }: { doc: MatchDoc }): ReactNode {
  const lines = scorerLines(doc);
  return (
    <Card title="Scorers and cards">
      {lines.map((line) => (
        <Line key={line.type} match={doc.match} line={line} />
      ))}
      {lines.length === 0 && (
        <Txt tone="soft">No scores or cards. Any you missed can be added in the log.</Txt>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  head: { alignItems: 'center', width: 48 },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  home: { justifyContent: 'flex-end' },
  away: { justifyContent: 'flex-start' },
  entry: { maxWidth: '100%', fontSize: 13 },
});
