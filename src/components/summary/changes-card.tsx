import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { SubArrow } from '@/components/match/sub-arrow';
import { Card } from '@/components/ui/card';
import { Shirt } from '@/components/ui/shirt';
import { Column, Row } from '@/components/ui/stack';
import { displayStyle, Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { EVENT_KINDS } from '@/lib/match/event-types';
import { minuteText } from '@/lib/match/periods';
import { subsUsedText } from '@/lib/match/substitutions';
import { TEAMS, type MatchDoc, type MatchEvent, type Team } from '@/lib/match/types';
import { eventLabel, playerText, teamKit } from '@/lib/match/wording';
import { eventLine } from '@/lib/report/event-line';

/** Touch has rolling changes by the hundred, which are better read in the log. */
const MOST_SHOWN = 20;

function isChange({ type }: MatchEvent): boolean {
  return type === 'sub' || !!EVENT_KINDS[type].medical;
}

function Change({ doc, team, event }: { doc: MatchDoc; team: Team; event: MatchEvent }): ReactNode {
  const isSub = event.type === 'sub';
  const line = (number: number | undefined, mark: ReactNode, tone: 'ink' | 'soft'): ReactNode => (
    <Row gap={2}>
      {mark}
      <Txt variant="caption" tone={tone} lines={1}>
        {number === undefined ? 'No number' : playerText(doc, team, number, 'short')}
      </Txt>
    </Row>
  );
  return (
    <Row accessible role="group" aria-label={eventLine(doc, event)} testID={`change-${team}`} gap={SPACE.xs}>
      <Txt style={styles.minute}>{minuteText(doc.match, event)}</Txt>
      <Column grow gap={1}>
        {isSub && line(event.numberOn, <SubArrow way="on" />, 'ink')}
        {isSub
          ? line(event.playerNumber, <SubArrow way="off" />, 'soft')
          : line(event.playerNumber, <EventIcon glyph={EVENT_KINDS[event.type].glyph} size={14} />, 'ink')}
        {eventLabel(event) !== EVENT_KINDS.sub.label && (
          <Txt variant="caption" tone="warn">
            {eventLabel(event)}
          </Txt>
        )}
      </Column>
    </Row>
  );
}

/** Substitutions and assessments, a column to each team. */
export function ChangesCard({ doc }: { doc: MatchDoc }): ReactNode {
  const changes = doc.events.filter(isChange);
  if (changes.length === 0) return null;
  return (
    <Card title="Substitutions">
      <Row style={styles.columns}>
        {TEAMS.map((team) => {
          const own = changes.filter((event) => event.team === team);
          return (
            <Column key={team} grow>
              <Row gap={6}>
                <Shirt kit={teamKit(doc.match, team)} size={20} />
                <Txt variant="strong">{`${subsUsedText(doc, team)} used`}</Txt>
              </Row>
              {own.slice(0, MOST_SHOWN).map((event) => (
                <Change key={event.id} doc={doc} team={team} event={event} />
              ))}
              {own.length > MOST_SHOWN && (
                <Txt variant="caption" tone="soft">{`${own.length - MOST_SHOWN} more in the log`}</Txt>
              )}
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start' },
  minute: { ...displayStyle(17), minWidth: 28 },
});
