import type { ReactNode } from 'react';

import { Txt } from '@/components/ui/txt';
import { useColors, useKit } from '@/hooks/use-theme';
import { editEvent } from '@/lib/match/event-commands';
import { EVENT_KINDS, type TeamEvent } from '@/lib/match/event-types';
import { entryHint, isSecondYellow } from '@/lib/match/hints';
import { isKickDue } from '@/lib/match/kicks';
import { endPeriod } from '@/lib/match/period-commands';
import { minuteText } from '@/lib/match/periods';
import { isDecided } from '@/lib/match/phase';
import type { MatchDoc } from '@/lib/match/types';
import { eventText, playerText, teamKit, teamName } from '@/lib/match/wording';
import { runCommand } from '@/store/matches';
import { askAgain, changePeriod, pressAction } from '@/store/pad';

import { KickPrompt } from './kick-prompt';
import type { OpenSheet } from './live-sheets';
import { Offer, PromptText } from './prompt-parts';

interface EventProps {
  doc: MatchDoc;
  event: TeamEvent;
}

function canBeLongRange({ doc, event }: EventProps): boolean {
  return event.type === 'dropGoal' && !event.longRange && doc.match.rules.longRangePoints > 0;
}

function LongRange({ doc: { match }, event }: EventProps): ReactNode {
  return (
    <Offer
      testID="long-range"
      label={`Long range · ${match.rules.longRangePoints} points`}
      onPress={() => runCommand(match.id, editEvent(event.id, { longRange: true }))}
    />
  );
}

/** The action is logged, and the next number tapped is its player. */
export function AskingPrompt({ doc, event, onOpen }: EventProps & { onOpen: OpenSheet }): ReactNode {
  const { match } = doc;
  const { accent } = useKit(teamKit(match, event.team));
  const { label, asks, group } = EVENT_KINDS[event.type];
  return (
    <>
      {canBeLongRange({ doc, event }) ? (
        <>
          <PromptText main="Kicker?" under={teamName(match, event.team)} />
          <LongRange doc={doc} event={event} />
        </>
      ) : (
        <>
          <Txt variant="title" color={accent} snug>
            {minuteText(match, event)}
          </Txt>
          <PromptText
            main={group === 'stat' ? label : `${label}. ${asks}?`}
            under={group === 'stat' ? `${asks}? Optional` : teamName(match, event.team)}
          />
        </>
      )}
      <Offer testID="other-number" label="Other" onPress={() => onOpen('number')} />
    </>
  );
}

function whoText({ doc, event: { team, type, playerNumber, numberOn } }: EventProps): string | undefined {
  if (playerNumber === undefined) return EVENT_KINDS[type].asks && 'No player yet';
  if (numberOn === undefined) return playerText(doc, team, playerNumber);
  return `${playerText(doc, team, numberOn, 'short')} on for ${playerText(doc, team, playerNumber, 'short')}`;
}

/** What was just logged, and the tap most likely to follow it. */
export function LoggedPrompt({ doc, event }: EventProps): ReactNode {
  const { live } = useColors();
  const { match } = doc;
  const { team, playerNumber } = event;
  const hint = entryHint(doc, event, Date.parse(match.updatedAt));
  const who = whoText({ doc, event });
  if (isSecondYellow(doc, event)) {
    return (
      <>
        <PromptText main="Second yellow" under={who} />
        <Offer
          testID="make-red"
          accent={live}
          label="Make it red"
          onPress={() => pressAction(match.id, 'red', { team, playerNumber })}
        />
      </>
    );
  }
  const decided = match.status === 'live' && isDecided(doc);
  if (!decided && isKickDue(doc, team)) return <KickPrompt doc={doc} team={team} hint={hint} />;
  const longRange = canBeLongRange({ doc, event });
  const changeable =
    event.type !== 'sub' && EVENT_KINDS[event.type].asks !== undefined && !longRange && !decided;
  return (
    <>
      <PromptText
        main={decided ? 'Sudden death' : eventText(match, event)}
        under={hint ?? who}
        doubtful={!!hint}
      />
      {longRange && <LongRange doc={doc} event={event} />}
      {decided && (
        <Offer
          testID="end-match"
          accent={live}
          label="End match"
          onPress={() => changePeriod(match.id, endPeriod)}
        />
      )}
      {changeable && (
        <Offer
          testID="change-player"
          label={playerNumber === undefined ? 'Assign' : 'Change'}
          onPress={() => askAgain(event)}
        />
      )}
    </>
  );
}
