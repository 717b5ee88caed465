import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/card';
import { ScoreTile } from '@/components/ui/score-tile';
import { Shirt } from '@/components/ui/shirt';
import { Column, layout, Row } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { PERIOD_LABELS, PERIOD_NAMES } from '@/lib/match/periods';
import { leaderOf, periodScores, scoreOf } from '@/lib/match/score';
import { TEAMS, type MatchDoc, type Team } from '@/lib/match/types';
import { teamKit, teamName } from '@/lib/match/wording';

function TeamLine({ doc, team }: { doc: MatchDoc; team: Team }): ReactNode {
  const periods = periodScores(doc);
  const total = scoreOf(doc);
  const name = teamName(doc.match, team);
  const spoken = periods.map(({ period, score }) => `${PERIOD_NAMES[period]} ${score[team]}`);
  return (
    <Row accessible role="group" aria-label={[name, ...spoken, `Total ${total[team]}`].join('. ')} gap={0}>
      <Row grow>
        <Shirt kit={teamKit(doc.match, team)} />
        <Txt variant="name" lines={1}>
          {name}
        </Txt>
      </Row>
      {periods.map(({ period, score }) => (
        <Txt
          key={period}
          testID={`period-${period}-${team}`}
          variant="name"
          align="center"
          style={styles.cell}
        >
          {score[team]}
        </Txt>
      ))}
      <View style={[layout.centre, styles.total]}>
        <ScoreTile height={28} value={total[team]} filled={leaderOf(total) === team} />
      </View>
    </Row>
  );
}

export function PeriodsCard({ doc }: { doc: MatchDoc }): ReactNode {
  const heads = (
    <Row aria-hidden gap={0}>
      {periodScores(doc).map(({ period }) => (
        <Txt key={period} variant="caption" tone="soft" align="center" style={styles.cell}>
          {PERIOD_LABELS[period]}
        </Txt>
      ))}
      <Txt variant="caption" tone="soft" align="center" style={styles.total}>
        Total
      </Txt>
    </Row>
  );
  return (
    <Card title="By period" aside={heads}>
      {TEAMS.map((team) => (
        <Column key={team}>
          <Divider />
          <TeamLine doc={doc} team={team} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { width: 38 }, total: { width: 52 } });
