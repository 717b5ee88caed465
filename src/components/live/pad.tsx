import type { ReactNode } from 'react';

import { eventById } from '@/lib/match/document';
import { tallyOf } from '@/lib/match/tally';
import type { MatchDoc, Team } from '@/lib/match/types';
import { teamKit } from '@/lib/match/wording';
import type { Prompt } from '@/store/pad';

import { CardKeys, ScoreKeys } from './action-keys';
import { JerseyGrid } from './jersey-grid';
import type { OpenSheet } from './live-sheets';
import { PromptLine } from './prompt-line';
import { SideSwitch } from './side-switch';
import { StatKeys } from './stat-keys';

/** Everything that scores for the chosen team. Its parts take plain values, so a tap redraws few of them. */
export function Pad({
  doc,
  team,
  prompt,
  compact,
  onOpen,
}: {
  doc: MatchDoc;
  team: Team;
  prompt: Prompt | undefined;
  compact: boolean;
  onOpen: OpenSheet;
}): ReactNode {
  const { id, rules, format, homeName, awayName, homeKit, awayKit } = doc.match;
  const waiting = prompt?.kind === 'asking' ? eventById(doc, prompt.eventId)?.type : undefined;
  return (
    <>
      <SideSwitch
        id={id}
        team={team}
        homeName={homeName}
        awayName={awayName}
        homeKit={homeKit}
        awayKit={awayKit}
      />
      <ScoreKeys
        id={id}
        points={rules.points}
        kit={teamKit(doc.match, team)}
        waiting={waiting}
        compact={compact}
      />
      <CardKeys id={id} waiting={waiting} compact={compact} onOpen={onOpen} />
      <StatKeys
        id={id}
        format={format}
        rules={rules}
        counts={tallyOf(doc)[team].counts}
        waiting={waiting}
        compact={compact}
      />
      <PromptLine doc={doc} team={team} prompt={prompt} onOpen={onOpen} />
      <JerseyGrid doc={doc} team={team} asking={waiting !== undefined} />
    </>
  );
}
