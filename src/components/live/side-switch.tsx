import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Shirt } from '@/components/ui/shirt';
import { layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { RADIUS, SPACE, TARGET, type KitId } from '@/constants/tokens';
import { kitSurface, themedStyles, useKit } from '@/hooks/use-theme';
import { TEAMS, type Match, type Team } from '@/lib/match/types';
import { teamKit, teamName } from '@/lib/match/wording';
import { chooseTeam } from '@/store/pad';

interface HalfProps {
  id: string;
  team: Team;
  name: string;
  kit: KitId;
  chosen: boolean;
}

function Half({ id, team, name, kit, chosen }: HalfProps): ReactNode {
  const styles = useStyles();
  const colors = useKit(kit);
  return (
    <Tap
      testID={`team-${team}`}
      role="radio"
      aria-checked={chosen}
      label={name}
      onPress={() => chooseTeam(id, team)}
      style={[layout.row, layout.grow, styles.half, chosen && kitSurface(colors)]}
    >
      {chosen ? <Icon name="checkmark" color={colors.onFill} /> : <Shirt kit={kit} size={20} />}
      <Txt snug variant="button" color={chosen ? colors.onFill : undefined} lines={1}>
        {name}
      </Txt>
    </Tap>
  );
}

type SideSwitchProps = Pick<Match, 'id' | 'homeName' | 'awayName' | 'homeKit' | 'awayKit'> & { team: Team };

/** Which team the pad scores for. */
export function SideSwitch({ id, team, ...match }: SideSwitchProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Scoring for" style={useStyles().track}>
      {TEAMS.map((side) => (
        <Half
          key={side}
          id={id}
          team={side}
          name={teamName(match, side)}
          kit={teamKit(match, side)}
          chosen={side === team}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.pill, backgroundColor: colors.tile },
  half: {
    height: TARGET,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.tile,
  },
}));
