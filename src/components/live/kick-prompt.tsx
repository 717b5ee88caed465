import type { ReactNode } from 'react';

import { layout } from '@/components/ui/stack';
import { useKit } from '@/hooks/use-theme';
import { lastKicker } from '@/lib/match/kicks';
import type { MatchDoc, Team } from '@/lib/match/types';
import { playerText, teamKit } from '@/lib/match/wording';
import { pressAction } from '@/store/pad';

import { Offer } from './prompt-parts';

/** After a try: one tap logs the kick for whoever kicked last. With no kicker yet, it asks who. */
export function KickPrompt({ doc, team, hint }: { doc: MatchDoc; team: Team; hint?: string }): ReactNode {
  const { accent } = useKit(teamKit(doc.match, team));
  const { id } = doc.match;
  const playerNumber = lastKicker(doc, team);
  return (
    <>
      <Offer
        testID="converted"
        icon="checkmark-circle"
        accent={accent}
        label={
          playerNumber === undefined
            ? 'Converted'
            : `Converted · ${playerText(doc, team, playerNumber, 'short')}`
        }
        hint={hint}
        onPress={() => pressAction(id, 'conversion', { team, playerNumber })}
        style={layout.grow}
      />
      <Offer
        testID="missed"
        icon="close-circle-outline"
        label="Missed"
        onPress={() => pressAction(id, 'kickMissed', { team, playerNumber })}
      />
    </>
  );
}
