import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Txt } from '@/components/ui/txt';
import { TEAMS, type MatchDoc, type Team } from '@/lib/match/types';
import { teamName } from '@/lib/match/wording';
import { useDraft } from '@/store/draft';
import { draftNextMatch } from '@/store/play-again';

export function PlayAgainSheet({ doc, onClose }: { doc: MatchDoc; onClose: () => void }): ReactNode {
  const drafting = useDraft(({ changes, sheets }) => !!(changes.homeName || changes.awayName || sheets));
  const start = (kept: Team | 'both') => (): void => {
    onClose();
    draftNextMatch(doc, kept);
    router.replace('/new');
  };
  return (
    <Sheet title="Play again" onClose={onClose}>
      <Txt tone="soft">Who plays next? The squad, the kit and the rules carry over.</Txt>
      {drafting && <Txt tone="warn">This takes the place of the match that you were setting up.</Txt>}
      {TEAMS.map((team) => (
        <LinkRow
          key={team}
          testID={`again-${team}`}
          icon="shirt-outline"
          label={teamName(doc.match, team)}
          note="Against a new opponent"
          onPress={start(team)}
        />
      ))}
      <LinkRow
        testID="again-both"
        icon="repeat-outline"
        label="Both teams"
        note="A rematch"
        onPress={start('both')}
      />
    </Sheet>
  );
}
