import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { TARGET } from '@/constants/tokens';
import { useField } from '@/hooks/use-field';
import { themedStyles } from '@/hooks/use-theme';
import { playerName, sheetsOf } from '@/lib/match/sheets';
import { tallyOf } from '@/lib/match/tally';
import type { MatchDoc, Team } from '@/lib/match/types';
import { teamKit } from '@/lib/match/wording';
import { clamp } from '@/lib/numbers';
import { skipNumber } from '@/store/pad';

import { Jersey } from './jersey';

const ROWS = 3;
const GAP = 3;

function Skip({ id, asking }: { id: string; asking: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Tap
      testID="skip"
      label="Skip"
      disabled={!asking}
      onPress={() => skipNumber(id)}
      style={[layout.centre, styles.skip, asking && styles.asking]}
    >
      <Txt variant="strong" tone={asking ? 'inverse' : 'ink'} allowFontScaling={false}>
        Skip
      </Txt>
    </Tap>
  );
}

/** The team's numbers in three rows, with Skip ending the second. A longer sheet scrolls. */
export function JerseyGrid({ doc, team, asking }: { doc: MatchDoc; team: Team; asking: boolean }): ReactNode {
  const styles = useStyles();
  const { id } = doc.match;
  const tallies = tallyOf(doc)[team].players;
  const columns = clamp(Math.ceil((sheetsOf(doc)[team].length + 1) / ROWS), 5, 8);
  const cells = useField(doc, team).players.map(({ number, state, lastSub }) => (
    <Jersey
      key={number}
      id={id}
      team={team}
      kit={teamKit(doc.match, team)}
      number={number}
      name={playerName(doc, team, number)}
      points={tallies.get(number)?.points ?? 0}
      state={state}
      cameOn={state === 'on' && lastSub !== undefined}
    />
  ));
  cells.splice(2 * columns - 1, 0, <Skip key="skip" id={id} asking={asking} />);
  return (
    <View style={styles.room}>
      <ScrollView
        nestedScrollEnabled
        alwaysBounceVertical={false}
        style={StyleSheet.absoluteFill}
        contentContainerStyle={styles.grid}
      >
        {Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => {
          const inRow = cells.slice(row * columns, (row + 1) * columns);
          const spare = columns - inRow.length;
          return (
            <View key={row} style={styles.row}>
              {inRow}
              {spare > 0 && <View style={{ flexGrow: spare, flexBasis: spare * (GAP + 2) - GAP }} />}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The negative margins and the padding that matches them leave room for the points badges.
  room: { flexGrow: 1, minHeight: ROWS * (TARGET + GAP), marginTop: -GAP, marginHorizontal: -GAP },
  grid: { flexGrow: 1, gap: GAP, paddingTop: GAP, paddingHorizontal: GAP },
  row: { flexGrow: 1, flexDirection: 'row', gap: GAP, minHeight: TARGET },
  skip: { flex: 1, borderRadius: 10, borderWidth: 1, borderColor: colors.tile, backgroundColor: colors.tile },
  asking: { borderColor: colors.slate, backgroundColor: colors.slate },
}));
