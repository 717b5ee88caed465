import { type ReactNode, useState } from 'react';

import { ClockText } from '@/components/match/clock-text';
import { TeamPills } from '@/components/match/team-pills';
import { Screen } from '@/components/shell/screen';
import { Txt } from '@/components/ui/txt';
import { SPACE } from '@/constants/tokens';
import { matchHref } from '@/hooks/navigation';
import type { MatchDoc, Team } from '@/lib/match/types';
import { statusText } from '@/lib/match/wording';

import { PlayerTable } from './player-table';
import { TeamFigures } from './team-figures';
import { UnassignedNote } from './unassigned-note';

const INSET = { marginRight: SPACE.sm };

export function PlayersScreen({ doc }: { doc: MatchDoc }): ReactNode {
  const { match } = doc;
  const [team, setTeam] = useState<Team>('home');
  const standing =
    match.status === 'live' ? (
      <ClockText doc={doc} variant="name" tone={match.clockRunning ? 'live' : 'soft'} style={INSET} />
    ) : (
      <Txt variant="heading" tone="soft" lines={1} style={INSET}>
        {statusText(match).long}
      </Txt>
    );
  return (
    <Screen title="Players" back={matchHref(match.id)} right={standing}>
      <TeamPills match={match} value={team} onChange={setTeam} />
      <TeamFigures doc={doc} team={team} />
      <UnassignedNote doc={doc} team={team} />
      <PlayerTable doc={doc} team={team} />
    </Screen>
  );
}
