import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScoreTile } from '@/components/ui/score-tile';
import { layout } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import { SPACE, type KitId } from '@/constants/tokens';
import { themedStyles, useKit } from '@/hooks/use-theme';
import { scoreOf } from '@/lib/match/score';
import type { MatchDoc, Team } from '@/lib/match/types';

import type { OpenSheet } from './live-sheets';
import { MatchClock } from './match-clock';

interface SideProps {
  team: Team;
  name: string;
  kit: KitId;
  points: number;
  compact: boolean;
}

function Side({ team, name, kit, points, compact }: SideProps): ReactNode {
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
      <Txt variant="name" lines={1} maxFontSizeMultiplier={1.1}>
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
  const { homeName, homeKit, awayName, awayKit } = doc.match;
  const { home, away } = scoreOf(doc);
  return (
    <View style={[layout.row, styles.board, compact && styles.tight]}>
      <Side team="home" name={homeName} kit={homeKit} points={home} compact={compact} />
      <MatchClock doc={doc} compact={compact} onPress={() => onOpen('clock')} />
      <Side team="away" name={awayName} kit={awayKit} points={away} compact={compact} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  board: { padding: SPACE.sm, borderBottomWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tight: { paddingVertical: 3 },
  side: { alignItems: 'center', gap: 2 },
}));
