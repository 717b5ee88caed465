import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { EventIcon } from '@/components/match/event-icon';
import { HELD_LOOKS } from '@/components/match/player-tile';
import { SubArrow } from '@/components/match/sub-arrow';
import { layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { displayStyle, Txt } from '@/components/ui/txt';
import type { KitId } from '@/constants/tokens';
import { kitSurface, themedStyles, useKit } from '@/hooks/use-theme';
import type { EventGlyph } from '@/lib/match/event-types';
import type { PlayerState } from '@/lib/match/field';
import type { Team } from '@/lib/match/types';
import { STATE_LABELS } from '@/lib/match/wording';
import { counted } from '@/lib/numbers';
import { isAsking, pressNumber } from '@/store/pad';

const HELD_GLYPHS: Partial<Record<PlayerState, EventGlyph>> = {
  binned: 'yellow',
  sentOff: 'miss',
  assessed: 'medical',
};

interface JerseyProps {
  id: string;
  team: Team;
  kit: KitId;
  number: number;
  name: string | undefined;
  points: number;
  state: PlayerState;
  cameOn: boolean;
}

function StateMark({ state, cameOn }: Pick<JerseyProps, 'state' | 'cameOn'>): ReactNode {
  const glyph = HELD_GLYPHS[state];
  if (glyph) return <EventIcon plain glyph={glyph} size={13} color={HELD_LOOKS[state]?.text} />;
  return <SubArrow way={cameOn ? 'on' : 'off'} />;
}

export const Jersey = memo(function Jersey({
  id,
  team,
  kit,
  number,
  name,
  points,
  state,
  cameOn,
}: JerseyProps): ReactNode {
  const styles = useStyles();
  const colors = useKit(kit);
  const held = HELD_LOOKS[state];
  const off = state === 'bench' || state === 'replaced';
  const slowPress = (): void => {
    if (isAsking(id)) pressNumber(id, number);
    else router.push({ pathname: '/match/[id]/sheet', params: { id, team, number } });
  };
  return (
    <Tap
      testID={`jersey-${number}`}
      label={[`${number} ${name ?? ''}`.trim(), points > 0 && counted(points, 'point'), STATE_LABELS[state]]
        .filter(Boolean)
        .join(', ')}
      onPress={() => pressNumber(id, number)}
      onLongPress={slowPress}
      style={[
        layout.centre,
        kitSurface(colors),
        styles.jersey,
        off ? styles.off : styles.on,
        held && { backgroundColor: held.ground, borderColor: held.ground },
      ]}
    >
      <Txt tone={off ? 'soft' : 'ink'} color={held?.text} allowFontScaling={false} style={styles.number}>
        {number}
      </Txt>
      {(cameOn || held || state === 'replaced') && (
        <View style={styles.mark}>
          <StateMark state={state} cameOn={cameOn} />
        </View>
      )}
      {points > 0 && (
        <View style={[layout.centre, styles.badge, kitSurface(colors)]}>
          <Txt
            testID={`jersey-${number}-points`}
            variant="captionStrong"
            color={colors.onFill}
            allowFontScaling={false}
          >
            {points}
          </Txt>
        </View>
      )}
    </Tap>
  );
});

const useStyles = themedStyles((colors) => ({
  jersey: { flex: 1, borderRadius: 10 },
  on: { backgroundColor: colors.card },
  off: { borderStyle: 'dashed', borderColor: colors.soft, backgroundColor: colors.page },
  number: displayStyle(24),
  mark: { position: 'absolute', left: 1, bottom: 1 },
  badge: {
    position: 'absolute',
    top: -4,
    right: -4,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 2,
    borderRadius: 10,
  },
}));
