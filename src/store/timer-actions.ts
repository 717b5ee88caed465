import { coverFor, recordSubs } from '@/lib/match/substitutions';
import { markNotReturned, markReturned } from '@/lib/match/timer-commands';
import type { LiveTimer } from '@/lib/match/timers';
import { playerText } from '@/lib/match/wording';

import { runCommand } from './matches';
import { showNotice } from './notices';

type Answered = Pick<LiveTimer, 'kind' | 'event'>;

/** "Return" or "Returned". If someone was covering for an assessment, offers to swap them back. */
export function answerReturned({ kind, event: { id, matchId, team, playerNumber } }: Answered): void {
  const doc = runCommand(matchId, markReturned(id));
  if (!doc || kind !== 'hia' || playerNumber === undefined) return;
  const cover = coverFor(doc, team, playerNumber);
  if (cover === undefined) return;
  showNotice({
    text: `${playerText(doc, team, playerNumber, 'short')} back on for ${playerText(doc, team, cover, 'short')}?`,
    action: {
      label: 'Swap back',
      testID: 'swap-back',
      run: () =>
        runCommand(matchId, recordSubs(team, [{ off: cover, on: playerNumber, reason: 'swapBack' }])),
    },
  });
}

export function answerNotReturned({ event }: Answered): void {
  runCommand(event.matchId, markNotReturned(event.id));
}
