import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBar } from '@/components/shell/notice-bar';
import { layout, Row } from '@/components/ui/stack';
import { TARGET } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { playedSoFarMs } from '@/lib/match/clock';
import { eventById } from '@/lib/match/document';
import { isTeamEvent } from '@/lib/match/event-types';
import { isKickDue } from '@/lib/match/kicks';
import { upcomingPeriod } from '@/lib/match/phase';
import { playerStats } from '@/lib/match/player-stats';
import { scoreOf } from '@/lib/match/score';
import { countOf, goalKicks } from '@/lib/match/tally';
import type { MatchDoc, Team } from '@/lib/match/types';
import { eventText, playerText, scoreText, STATE_LABELS, statusText } from '@/lib/match/wording';
import { counted } from '@/lib/numbers';
import { MINUTE } from '@/lib/time';
import { useNotice } from '@/store/notices';
import { pressRedo, type Prompt } from '@/store/pad';

import { AskingPrompt, LoggedPrompt } from './event-prompt';
import { KickPrompt } from './kick-prompt';
import type { OpenSheet } from './live-sheets';
import { Offer, PromptText } from './prompt-parts';

interface PromptLineProps {
  doc: MatchDoc;
  team: Team;
  prompt: Prompt | undefined;
  onOpen: OpenSheet;
}

function minutesPlayed(doc: MatchDoc, now: number): number {
  return Math.round(playedSoFarMs(doc, now) / MINUTE);
}

function PlayerLine({ doc, team, number }: { doc: MatchDoc; team: Team; number: number }): ReactNode {
  const stats = playerStats(doc, team, useNow(doc, minutesPlayed)).find((player) => player.number === number);
  if (!stats) return null;
  const tries = countOf(stats, 'try');
  const { made, taken } = goalKicks(stats);
  const facts = [
    STATE_LABELS[stats.state],
    stats.appeared && `${stats.minutes} min`,
    stats.points > 0 && counted(stats.points, 'point'),
    tries > 0 && counted(tries, 'try', 'tries'),
    taken > 0 && `${made}/${taken} kicks`,
  ];
  return <PromptText main={playerText(doc, team, number)} under={facts.filter(Boolean).join(' · ')} />;
}

function IdleLine({ doc }: { doc: MatchDoc }): ReactNode {
  const { status, etHalfMin } = doc.match;
  const next = upcomingPeriod(doc);
  const score = scoreText(scoreOf(doc));
  if (status === 'setup')
    return <PromptText main="Ready when the referee is" under="Hold a number to name its player" />;
  if (status === 'live') return <PromptText main="Tap an action, then a number" />;
  if (next === 'et1')
    return (
      <PromptText
        main={`Level at ${score}. Play extra time?`}
        under={`${counted(etHalfMin, 'minute')} each way, or finish as a draw`}
      />
    );
  return (
    <PromptText
      main={`${score} at ${next ? 'the break' : 'the end'}`}
      under={
        next
          ? 'A kick after the whistle still counts in this half'
          : `${statusText(doc.match).long}. Make your corrections, then finish`
      }
    />
  );
}

function Content({ doc, team, prompt, onOpen }: PromptLineProps): ReactNode {
  const notice = useNotice((state) => state.notice);
  const found = prompt && 'eventId' in prompt ? eventById(doc, prompt.eventId) : undefined;
  const event = found && isTeamEvent(found) ? found : undefined;
  const undone = prompt?.kind === 'undone' ? prompt.events.at(-1) : undefined;
  if (event && prompt?.kind === 'asking') return <AskingPrompt doc={doc} event={event} onOpen={onOpen} />;
  if (notice) return <NoticeBar notice={notice} style={layout.grow} />;
  if (event) return <LoggedPrompt doc={doc} event={event} />;
  if (prompt?.kind === 'player') return <PlayerLine doc={doc} team={team} number={prompt.number} />;
  if (undone) {
    return (
      <>
        <PromptText main="Removed" under={eventText(doc.match, undone)} />
        <Offer testID="redo" icon="arrow-redo-outline" label="Redo" onPress={() => pressRedo(doc.match.id)} />
      </>
    );
  }
  return isKickDue(doc, team) ? <KickPrompt doc={doc} team={team} /> : <IdleLine doc={doc} />;
}

/** One line that says what happened and offers the next tap. Its height never changes. */
export function PromptLine(props: PromptLineProps): ReactNode {
  return (
    <Row testID="prompt" gap={6} style={styles.line}>
      <Content {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({ line: { height: TARGET, overflow: 'hidden' } });
