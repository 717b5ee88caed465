import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScoreTile } from '@/components/ui/score-tile';
import { layout } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE, type KitId } from '@/constants/tokens';
import { themedStyles, useKit } from '@/hooks/use-theme';
import { scoreOf } from '@/lib/match/score';
import type { MatchDoc, Team } from '@/lib/match/types';
import { useMatches } from '@/store/matches';

import type { OpenSheet } from './live-sheets';
import { MatchClock } from './match-clock';

interface SideProps {
  id: string;
  team: Team;
  name: string;
  kit: KitId;
  compact: boolean;
}

function Side({ id, team, name, kit, compact }: SideProps): ReactNode {
  // From the store, since the screen's own copy of the match follows a new score.
  const points = useMatches(({ docs }) => (docs[id] ? scoreOf(docs[id])[team] : 0));
  return (
    <View style={[layout.grow, useStyles().side]}>
      <ScoreTile
        lively
        testID={`score-${team}`}
        value={points}
        side={team}
        height={compact ? 46 : 58}
        paint={useKit(kit)}
      />
      <Txt variant="name" lines={1} snug>
        {name}
      </Txt>
    </View>
  );
}

export function Scoreboard({
  doc,
  compact,
  onOpen,
}: {
  doc: MatchDoc;
  compact: boolean;
  onOpen: OpenSheet;
}): ReactNode {
  const styles = useStyles();
  const { id, homeName, homeKit, awayName, awayKit } = doc.match;
  return (
    <View style={[layout.row, styles.board, compact && styles.tight]}>
      <Side id={id} team="home" name={homeName} kit={homeKit} compact={compact} />
      <MatchClock doc={doc} compact={compact} onPress={() => onOpen('clock')} />
      <Side id={id} team="away" name={awayName} kit={awayKit} compact={compact} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  board: { padding: SPACE.sm, borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tight: { paddingVertical: 3 },
  side: { alignItems: 'center', gap: 2 },
}));
